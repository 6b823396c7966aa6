import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

/** Loads the phone's migrations as text, as Babel does for the app. */
const sqlAsText = {
  name: "sql-as-text",
  transform: (source, path) =>
    path.endsWith(".sql") ? `export default ${JSON.stringify(source)}` : null,
};

export default defineConfig({
  plugins: [sqlAsText],
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    include: ["test/{core,server,sync}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
