import { writeFileSync } from "node:fs";
import path from "node:path";
import { buildWelcomeSequence } from "./welcomeSequence";

const OUTPUT_PATH = path.join(__dirname, "../../src/features/auth/welcomeSequence.json");

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildWelcomeSequence())}\n`);
console.log(`Wrote ${OUTPUT_PATH}`);
