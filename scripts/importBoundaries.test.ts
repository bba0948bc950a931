import { spawnSync } from "node:child_process";
import { join } from "node:path";

function listViolatedRules(filePath, source) {
  const { stdout } = spawnSync("npx", ["eslint", "--format", "json", "--stdin", "--stdin-filename", filePath], {
    cwd: join(__dirname, ".."),
    input: source,
    encoding: "utf8",
  });
  return JSON.parse(stdout)[0].messages.map((message) => message.ruleId);
}

test.each([
  ["src/features/home/example.ts", 'import "../../../dev/getDevApiUrl";', "import/no-restricted-paths"],
  ["src/features/home/example.ts", 'import "../../../server/src/errors";', "import/no-restricted-paths"],
  ["src/features/home/example.ts", 'import "../../adapters/getRandomInt";', "import/no-restricted-paths"],
  ["src/components/example.ts", 'import "../features/home/components/HomeScreen";', "import/no-restricted-paths"],
  ["src/features/home/example.ts", 'import "node:fs";', "no-restricted-imports"],
  ["src/features/home/example.ts", "[2, 1].toSorted();", "no-restricted-properties"],
  ["src/features/home/core/example.ts", 'import "react-native";', "no-restricted-imports"],
  ["src/features/home/core/example.ts", 'import "date-fns";', "no-restricted-imports"],
])("ESLint rejects in %s: %s", (filePath, source, expectedRule) => {
  expect(listViolatedRules(filePath, source)).toContain(expectedRule);
});
