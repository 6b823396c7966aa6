import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { systemChromium } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  // More would use up PostgreSQL's 100 connections.
  workers: Math.min(availableParallelism(), 12),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: systemChromium(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
