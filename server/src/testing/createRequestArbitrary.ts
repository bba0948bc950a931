import fc, { type Arbitrary } from "fast-check";
import { applyFieldChanges, badTextArbitrary, fieldChangesArbitrary, type Field } from "./inputArbitraries";

/** The part of an OpenAPI operation that describes its input. */
export interface Operation {
  parameters?: { name: string; in: "path" | "query" }[];
  requestBody?: { content: Record<string, { schema: { properties: Record<string, unknown> } }> };
}

export interface GeneratedRequest {
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer> | FormData;
}

/** A value that the server accepts, by the name of the field or parameter. */
export type ValidValues = Record<string, Arbitrary<string | Blob>>;

type Content = Omit<GeneratedRequest, "path">;

const CONTENT_TYPES = [
  "application/json",
  "application/json; charset=utf-7",
  "application/x-www-form-urlencoded",
  "multipart/form-data",
  "multipart/form-data; boundary=x",
  "text/plain",
];

const MALFORMED_BODIES = ["", "{", "[]", "null", '"\\ud800"', `"${"x".repeat(70_000)}"`, "--x\r\n", "--x--\r\n"];

const malformedContentArbitrary: Arbitrary<Content> = fc.record({
  headers: fc.record(
    {
      "Content-Type": fc.constantFrom(...CONTENT_TYPES),
      "Content-Encoding": fc.constantFrom("identity", "gzip", "br", "x"),
    },
    { requiredKeys: ["Content-Type"] },
  ),
  body: fc.oneof(fc.constantFrom(...MALFORMED_BODIES), fc.json(), fc.uint8Array()),
});

function createFieldsArbitrary(names: string[], validValues: ValidValues): Arbitrary<Field<Blob>[]> {
  const validFields = names.map((name) => fc.tuple(fc.constant(name), validValues[name] ?? badTextArbitrary));
  return fc.tuple(fc.tuple(...validFields), fieldChangesArbitrary).map((input) => applyFieldChanges<Blob>(...input));
}

function createFormContent(fields: Field<Blob>[]): Content {
  const body = new FormData();
  for (const [name, value] of fields) body.append(name, value);
  return { body };
}

function createJsonContent(value: object): Content {
  return { headers: { "Content-Type": "application/json" }, body: JSON.stringify(value) };
}

function createContentArbitrary({ requestBody }: Operation, validValues: ValidValues): Arbitrary<Content> {
  const [mediaType, media] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  if (!media) return fc.constant({});
  const names = Object.keys(media.schema.properties);
  const fields = createFieldsArbitrary(names, validValues);
  if (mediaType === "multipart/form-data") {
    return fc.oneof(
      { arbitrary: fields.map(createFormContent), weight: 3 },
      { arbitrary: malformedContentArbitrary, weight: 1 },
    );
  }
  return fc.oneof(
    fields.map(Object.fromEntries).map(createJsonContent),
    fc.dictionary(fc.constantFrom(...names), fc.jsonValue()).map(createJsonContent),
    malformedContentArbitrary,
  );
}

function createPathArbitrary(template: string, operation: Operation, validValues: ValidValues): Arbitrary<string> {
  const badSegment = fc.oneof(badTextArbitrary.map(encodeURIComponent), fc.constantFrom("%", "%ff", "%ed%a0%80"));
  // Splitting on a capture group leaves the parameter names at the odd indices.
  const parts = template.split(/\{(\w+)\}/).map((part, index) => {
    if (index % 2 === 0) return fc.constant(part);
    return fc.oneof(badSegment, validValues[`{${part}}`] ?? badSegment);
  });
  const queryNames = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === "query")
    .map(({ name }) => name);
  return fc
    .tuple(fc.tuple(...parts), createFieldsArbitrary(queryNames, validValues))
    .map(([pathParts, query]) => `${pathParts.join("")}?${new URLSearchParams(query as [string, string][])}`);
}

/** Generates requests for one operation of `openapi.json`, from nearly valid to unreadable. */
export function createRequestArbitrary(
  pathTemplate: string,
  operation: Operation,
  validValues: ValidValues,
): Arbitrary<GeneratedRequest> {
  return fc
    .tuple(createPathArbitrary(pathTemplate, operation, validValues), createContentArbitrary(operation, validValues))
    .map(([path, content]) => ({ path, ...content }));
}
