import { Router } from "express";
import type { ServerContext } from "../../composition/ServerContext";

/** Serves the bytes behind signed URLs, and posters. */
export function createFileRouter(_context: ServerContext): Router {
  return Router();
}
