import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { inMegabytes } from "@picture-steps/core/limits";
import { intended, summarise } from "./native-configuration";

const root = path.join(__dirname, "../..");
const scratch = mkdtempSync(path.join(tmpdir(), "picture-steps-release-"));

function expo(...args: string[]): string {
  return execFileSync("npx", ["expo", ...args], {
    cwd: root,
    encoding: "utf8",
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: "https://steps.example.org",
      // Metro's cache holds that address, so no real build may share it.
      TMPDIR: scratch,
    },
  });
}

function checkConfiguration(): void {
  const config = JSON.parse(expo("config", "--type", "introspect", "--json"));
  assert.deepEqual(summarise(config._internal.modResults), intended);
  console.log("Permissions, entitlements and schemes are as intended.");
}

function checkBundle(platform: "ios" | "android"): void {
  const output = path.join(scratch, platform);
  // Hermes ships no compiler for Linux on Arm.
  const canCompile = process.platform !== "linux" || process.arch === "x64";
  expo(
    "export",
    `--platform=${platform}`,
    `--output-dir=${output}`,
    "--source-maps",
    ...(canCompile ? [] : ["--no-bytecode"])
  );

  const read = (file: string): string =>
    readFileSync(path.join(output, file), "utf8");
  const bundle: string = JSON.parse(read("metadata.json")).fileMetadata[
    platform
  ].bundle;
  const sources: string[] = JSON.parse(read(`${bundle}.map`)).sources;
  assert(
    sources.includes("/src/services/device/device-services.ts"),
    `The ${platform} bundle lacks the phone's services.`
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
    []
  );
  const megabytes = inMegabytes(statSync(path.join(output, bundle)).size);
  console.log(
    `The ${platform} bundle (${megabytes.toFixed(1)} MB) holds no development code.`
  );
}

try {
  checkConfiguration();
  checkBundle("ios");
  checkBundle("android");
} finally {
  rmSync(scratch, { recursive: true });
}
