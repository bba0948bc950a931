import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import { createTestPool } from "../testing/testPool";
import { describeConflict } from "./describeConflict";
import { NO_CONSTRAINTS } from "./Draw";
import { createDrawRules } from "./drawPool";

test.each([
  ["beginner", { includeBlock: "3" }, "Block 3 is not in the Test class"],
  ["open", { includeBlock: "3", exclude: ["3"] }, "Block 3 is both included and excluded"],
  ["rookie", { firstIsBlock: true }, "the Test class has no blocks"],
  ["open", { firstIsBlock: true, exclude: [...BLOCK_CODES] }, "every block is excluded"],
  ["rookie", { exclude: RANDOM_CODES.slice(2) }, "needs 3 points, but the formations left are worth 2 points"],
])("%s with %j gives its own reason", (classId, constraints, expected) => {
  const rules = createDrawRules(createTestPool(), classId, { ...NO_CONSTRAINTS, ...constraints });
  expect(describeConflict(rules, "Test")).toContain(expected);
});
