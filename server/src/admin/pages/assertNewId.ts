import { z } from "zod";
import { ApplicationError } from "../../errors";

/** A blank form posts to a fresh UUID, so submitting it twice creates one record. No other unknown id is accepted. */
export function assertNewId(id: string): void {
  if (!z.uuid().safeParse(id).success) throw new ApplicationError("not_found", `No record has id "${id}"`);
}
