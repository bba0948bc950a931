import { readFile, stat } from "node:fs/promises";
import { stripVTControlCharacters } from "node:util";
import { ApplicationError } from "../../errors";
import { assertSizeWithinLimit } from "../transcoding/assertSizeWithinLimit";

const ENCODING_MESSAGE =
  'the file is not UTF-8 text. In Excel, save it as "CSV UTF-8"; in Numbers or a text editor, choose the UTF-8 encoding';

function decodeUtf8(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ApplicationError("invalid_request", ENCODING_MESSAGE, { cause: error });
  }
}

/** Returns the text in composed form (NFC), with `\n` line ends and without a byte order mark or terminal escapes. */
export async function readTextFile(path: string, maxSizeBytes: number): Promise<string> {
  assertSizeWithinLimit((await stat(path)).size, maxSizeBytes);
  const text = decodeUtf8(await readFile(path));
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL after every ASCII character.
  if (text.includes("\0")) throw new ApplicationError("invalid_request", ENCODING_MESSAGE);
  return stripVTControlCharacters(text).replace(/\r\n?/g, "\n").normalize();
}
