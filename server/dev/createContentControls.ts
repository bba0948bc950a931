import { Router } from "express";
import { z } from "zod";
import type { ServerContext } from "../src/composition/ServerContext";
import { withdrawItem } from "../src/features/catalogue/itemStore";
import { importContent } from "../src/features/import/importContent";
import { parseInput } from "../src/http/parseInput";

const importBodySchema = z.object({ directory: z.string().min(1) });

/** Lets a test run the real import, and withdraw its items afterwards so that later tests do not see them. */
export function createContentControls(context: ServerContext): Router {
  return Router()
    .post("/imports", async (request, response) => {
      const { directory } = parseInput(importBodySchema, request.body, "body");
      response.json(await importContent(context, directory));
    })
    .delete("/items/:itemId", (request, response) => {
      withdrawItem(context, request.params.itemId);
      response.sendStatus(204);
    });
}
