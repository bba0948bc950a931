import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];
const PHONE_FILES = ["index.ts", "app/**", "src/**"];

const LARGE_ROOT_IMPORTS = ["date-fns", "jose", "lucide-react-native", "@expo-google-fonts/inter"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import the single file; the package root adds megabytes to the bundle.",
}));
const NODE_MODULES = { regex: "^node:", message: "Node modules do not exist on a phone." };
const UI_MODULES = {
  regex: "^(react|expo|@expo|nativewind|zustand)",
  message: "core/ holds pure rules and imports no React or platform module.",
};

// A later `no-restricted-imports` entry replaces an earlier one, so each entry lists all of its restrictions.
function restrictImports(patterns) {
  return { "no-restricted-imports": ["error", { paths: LARGE_ROOT_IMPORTS, patterns }] };
}

export default defineConfig(
  globalIgnores(["server", "**/dist", "**/.expo", ".data", "output", "ios", "android", "src/api/schema.d.ts"]),
  expoConfig,
  {
    // tsc reports these, and each of them parses every imported package.
    rules: Object.fromEntries(
      ["namespace", "default", "named", "export", "no-named-as-default", "no-named-as-default-member"].map((rule) => [
        `import/${rule}`,
        "off",
      ]),
    ),
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // Playwright requires a fixture's first parameter to be an object pattern.
  { files: ["e2e/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([NODE_MODULES]),
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes has no toSorted; copy the array and sort it." },
        { object: "Object", property: "groupBy", message: "Hermes has no Object.groupBy." },
        { object: "Map", property: "groupBy", message: "Hermes has no Map.groupBy." },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["index.ts", "app", "src"], from: ["dev", "server", "content", "e2e", "src/testing"] },
            {
              target: ["src/core", "src/ports", "src/components", "src/theme"],
              from: ["src/features", "src/adapters"],
            },
            { target: ["src/features", "src/services"], from: "src/adapters" },
          ],
        },
      ],
    },
  },
  { files: ["src/**/core/**"], ignores: TEST_FILES, rules: restrictImports([NODE_MODULES, UI_MODULES]) },
);
