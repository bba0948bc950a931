import { parseDiscipline } from "../../../core/disciplines";
import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import { parseStartSec } from "../../player/core/parseStartSec";
import type { Attachment } from "./types";

export const MAX_ITEM_ID_LENGTH = 500;
export const MAX_VIDEO_TIME_SEC = 86_400;

export type AttachmentParameters = Partial<Record<keyof Attachment, string>>;

/** Reads a link's parameters, and drops any that would make the server refuse the question. */
export function parseAttachment(parameters: AttachmentParameters): Attachment | null {
  const itemId = parameters.itemId && parameters.itemId.length <= MAX_ITEM_ID_LENGTH ? parameters.itemId : null;
  const timeSec = parseStartSec(parameters.videoTimeSec);
  const discipline = parseDiscipline(parameters.discipline);
  const code = [...RANDOM_CODES, ...BLOCK_CODES].find((knownCode) => knownCode === parameters.formationCode);
  const formation = discipline && code ? { discipline, formationCode: code } : undefined;
  if (!itemId && !formation) return null;

  const videoTimeSec = itemId && timeSec !== undefined && timeSec <= MAX_VIDEO_TIME_SEC ? timeSec : null;
  return { itemId, videoTimeSec, discipline: null, formationCode: null, ...formation };
}
