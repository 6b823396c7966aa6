const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Imports run down this list. */
const layers = [
  "app",
  "components",
  "hooks",
  "context",
  "sync",
  "db",
  "services/api",
  "utils",
  "i18n",
  "constants",
].map((name) => `./src/${name}`);

const zones = [
  ...layers
    .slice(1)
    .map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  {
    target: layers,
    from: "./src/services/device",
    message: "Only entry points know the phone's adapters.",
  },
  { target: ["./index.ts", "./src", "./core"], from: "./server" },
  { target: ["./server", "./core"], from: "./src" },
  {
    target: ["./index.ts", "./src", "./core", "./server"],
    from: ["./dev", "./test", "./bench"],
    message: "Nothing that ships imports development code.",
  },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.data/", "**/drizzle/"]),
  expo,
  {
    settings: {
      "import/resolver": { typescript: { project: "tsconfig.json" } },
    },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Alert"],
              message: "It shows nothing in a browser. Use the app's dialog.",
            },
          ],
          patterns: [
            {
              group: ["dayjs/plugin/timezone*"],
              message: "It gives wrong instants. Use core's zones module.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "no-restricted-syntax": [
        "error",
        { selector: "TSEnumDeclaration", message: "Use a union of strings." },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["{src,core/src,server/src}/**"],
    ignores: ["**/*.d.ts"],
    rules: { "import/no-default-export": "error" },
  },
  {
    // The benchmarks' peers are not installed with the app. `tsc -p bench` checks these imports.
    files: ["bench/**"],
    rules: { "import/no-unresolved": "off" },
  },
]);
