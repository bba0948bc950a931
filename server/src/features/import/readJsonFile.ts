import { ApplicationError } from "../../errors";
import { readTextFile } from "./readTextFile";

export async function readJsonFile(path: string, maxSizeBytes: number): Promise<unknown> {
  const text = await readTextFile(path, maxSizeBytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    const position = /at position (\d+)/.exec(message)?.[1];
    const location = position === undefined ? "" : ` at line ${text.slice(0, Number(position)).split("\n").length}`;
    throw new ApplicationError("invalid_request", `the file is not valid JSON${location}: ${message}`);
  }
}
