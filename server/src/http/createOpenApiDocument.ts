import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { STATUS_BY_ERROR_CODE, type ErrorCode } from "../errors";
import type { Route } from "./defineRoute";

const errorSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)), message: z.string() })
  .meta({ id: "ErrorResponse" });

function describeRoute({ contract, requiresUser }: Route): RouteConfig {
  const { method, path, summary, params, query, body, bodyMediaType = "application/json", response } = contract;
  const errorCodes: ErrorCode[] = [...(contract.errorCodes ?? [])];
  if (params ?? query ?? body) errorCodes.push("invalid_request");
  if (requiresUser) errorCodes.push("unauthorized");

  return {
    method,
    path,
    summary,
    security: requiresUser ? [{ accessToken: [] }] : [],
    request: { params, query, body: body && { required: true, content: { [bodyMediaType]: { schema: body } } } },
    responses: {
      ...(response
        ? { 200: { description: "Success", content: { "application/json": { schema: response } } } }
        : { 204: { description: "Success" } }),
      default: {
        description: errorCodes.map((code) => `${STATUS_BY_ERROR_CODE[code]} ${code}`).join(", ") || "Failure",
        content: { "application/json": { schema: errorSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<OpenApiGeneratorV31["generateDocument"]> {
  const generator = new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "accessToken",
      component: { type: "http", scheme: "bearer", bearerFormat: "JWT" },
    },
    ...routes.map((route) => ({ type: "route" as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({ openapi: "3.1.0", info: { title: "OnLevel API", version: "1.0.0" } });
}
