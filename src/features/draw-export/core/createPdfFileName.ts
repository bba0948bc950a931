import type { Draw } from "../../draw/core/Draw";
import { getRoundLabel } from "../../draw/core/rounds";

const FALLBACK_NAME = "Draw";
/** At three UTF-8 bytes each, with the round and the extension, this stays under the 255-byte limit of file names. */
const MAX_NAME_LENGTH = 60;
/** What file systems and file URIs reserve, control characters, and surrogates, which a cut could leave unpaired. */
const UNSAFE_CHARACTERS = /[\x00-\x1f\x7f<>:"/\\|?*%#^`{}[\]\u202a-\u202e\u2066-\u2069\ud800-\udfff]/g;

/** "Spring league.pdf", or "Spring league - Round 3.pdf" with `roundIndex`. */
export function createPdfFileName(draw: Draw, roundIndex?: number): string {
  const name = draw.name
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^[. ]+|[. ]+$/g, "");
  const suffix = roundIndex === undefined ? "" : ` - ${getRoundLabel(draw, roundIndex)}`;
  return `${name || FALLBACK_NAME}${suffix}.pdf`;
}
