import { formatSequence } from "../../../core/codeSequence";
import { CODE_POOL } from "../../draw/core/codePool";
import { parseDrawText } from "../../draw/core/parseDrawText";
import { MAX_SEQUENCE_LENGTH } from "./TimerSession";

const LAST_CODE_PATTERN = /(\d+|\S)[\s,-]*$/u;
const TRAILING_SEPARATORS_PATTERN = /[\s,-]+$/;

export interface ParsedSequence {
  sequence: string[];
  /** In the user's words. */
  error?: string;
}

/** Reads one typed or pasted round. Blank text is the empty sequence. */
export function parseSequenceText(text: string): ParsedSequence {
  if (text.trim() === "") return { sequence: [] };
  const { rounds, errors } = parseDrawText(text, CODE_POOL);
  const [sequence = []] = rounds;

  if (errors[0]) return { sequence: [], error: errors[0].message };
  if (rounds.length > 1) return { sequence: [], error: `That is ${rounds.length} rounds. Enter one round to time.` };
  if (sequence.length === 0) return { sequence, error: "No formations found. Use A to Q and 1 to 22." };
  if (sequence.length > MAX_SEQUENCE_LENGTH) {
    return { sequence: [], error: `A sequence can have up to ${MAX_SEQUENCE_LENGTH} formations.` };
  }
  return { sequence };
}

export function appendCode(text: string, code: string): string {
  const previousText = text.replace(TRAILING_SEPARATORS_PATTERN, "");
  return previousText === "" ? code : formatSequence([previousText, code]);
}

export function deleteLastCode(text: string): string {
  return text.replace(LAST_CODE_PATTERN, "").replace(TRAILING_SEPARATORS_PATTERN, "");
}
