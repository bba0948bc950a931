import bundledSequence from "../../src/features/auth/welcomeSequence.json";
import { buildWelcomeSequence } from "./welcomeSequence";

test("the bundled Welcome sequence equals the model's; writeWelcomeSequence.ts regenerates it", () => {
  expect(bundledSequence).toEqual(JSON.parse(JSON.stringify(buildWelcomeSequence())));
});
