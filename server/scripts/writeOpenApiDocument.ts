import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { apiRoutes } from "../src/http/apiRoutes";
import { createOpenApiDocument } from "../src/http/createOpenApiDocument";

const outputPath = join(import.meta.dirname, "../openapi.json");
writeFileSync(outputPath, `${JSON.stringify(createOpenApiDocument(apiRoutes), null, 2)}\n`);
