import { readFileSync } from "node:fs";
import { join } from "node:path";

export interface FieldSchema {
  minLength?: number;
  maxLength?: number;
  maximum?: number;
  pattern?: string;
}

type RequestContent = Record<string, { schema: { properties: Record<string, FieldSchema> } }>;

/** The server's rules for one field of a request body, from its OpenAPI file. `route` is such as `POST /questions`. */
export function readRequestField(route: string, fieldName: string): FieldSchema {
  const [method = "", path = ""] = route.split(" ");
  const { paths } = JSON.parse(readFileSync(join(__dirname, "../../server/openapi.json"), "utf8"));
  const content: RequestContent = paths[path]?.[method.toLowerCase()]?.requestBody?.content ?? {};
  const field = Object.values(content)[0]?.schema.properties[fieldName];
  if (!field) throw new Error(`The body of ${route} has no field ${fieldName}`);
  return field;
}
