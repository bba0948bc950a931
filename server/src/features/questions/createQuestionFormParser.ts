import type { RequestHandler } from "express";
import multer, { MulterError } from "multer";
import { ApplicationError } from "../../errors";
import { MEBIBYTE } from "../transcoding/assertSizeWithinLimit";

export const MAX_PHOTO_SIZE_BYTES = 15 * MEBIBYTE;

function toFormError(error: unknown): ApplicationError {
  if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
    return new ApplicationError("payload_too_large", `photo must be at most ${MAX_PHOTO_SIZE_BYTES / MEBIBYTE} MB`);
  }
  return new ApplicationError("invalid_request", `The multipart body is invalid: ${(error as Error).message}`);
}

/** Puts the form's fields and the `photo` bytes in `request.body`. The original, with its GPS tags, stays off disk. */
export function createQuestionFormParser(): RequestHandler {
  const parseForm = multer({
    limits: { fileSize: MAX_PHOTO_SIZE_BYTES, files: 1, fields: 16, fieldSize: 32 * 1024 },
  }).single("photo");

  return (request, response, next) =>
    parseForm(request, response, (error: unknown) => {
      if (error) return next(toFormError(error));
      if (request.file) request.body.photo = request.file.buffer;
      next();
    });
}
