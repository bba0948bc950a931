import type { NextFunction, RequestHandler, Response } from "express";
import { z } from "zod";
import { STATUS_BY_ERROR_CODE, type ErrorCode } from "../src/errors";
import { discardReply, dropConnection, truncateReply } from "./responseFaults";

const DEFAULT_CODE_BY_STATUS: Record<number, ErrorCode> = {
  400: "invalid_request",
  401: "unauthorized",
  403: "subscription_required",
  404: "not_found",
  429: "rate_limited",
};

export const faultSchema = z.strictObject({
  method: z.string().toUpperCase().optional(),
  pathPrefix: z.string().startsWith("/"),
  kind: z.enum(["delay", "status", "drop", "lost_reply", "hang", "truncate", "captive_portal"]),
  delayMs: z.int().min(0).max(3_600_000).default(1_000),
  status: z.int().min(400).max(599).optional(),
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).optional(),
  retryAfterSec: z.int().min(0).default(60),
  /** The number of requests that the fault applies to. */
  count: z.int().min(1).default(Infinity),
});

export type Fault = z.infer<typeof faultSchema>;

export interface FaultInjector {
  /** Applies the oldest matching fault to each request. */
  middleware: RequestHandler;
  addFault: (fault: Fault) => void;
  /** Also lets delayed and hung requests continue to their routes. */
  clearFaults: () => void;
}

export function createFaultInjector(): FaultInjector {
  let faults: Fault[] = [];
  const resumeCallbacks = new Set<() => void>();

  function suspendRequest(response: Response, next: NextFunction, delayMs?: number): void {
    const resume = (): void => {
      if (resumeCallbacks.delete(resume)) next();
    };
    resumeCallbacks.add(resume);
    response.once("close", () => resumeCallbacks.delete(resume));
    if (delayMs !== undefined) setTimeout(resume, delayMs).unref();
  }

  const middleware: RequestHandler = (request, response, next) => {
    const fault = faults.find(
      ({ method = request.method, pathPrefix, count }) =>
        count > 0 && method === request.method && request.path.startsWith(pathPrefix),
    );
    if (!fault) return next();
    fault.count -= 1;

    switch (fault.kind) {
      case "delay":
        return suspendRequest(response, next, fault.delayMs);
      case "hang":
        return suspendRequest(response, next);
      case "status":
        return sendError(response, fault);
      case "captive_portal":
        return void response
          .type("html")
          .send("<!doctype html><title>Wi-Fi</title><h1>Log in to use this network</h1>");
      case "drop":
        return dropConnection(response);
      case "lost_reply":
        discardReply(response);
        return next();
      case "truncate":
        truncateReply(response);
        return next();
    }
  };

  return {
    middleware,
    addFault: (fault) => void faults.push({ ...fault }),
    clearFaults: () => {
      faults = [];
      resumeCallbacks.forEach((resume) => resume());
    },
  };
}

function sendError(response: Response, fault: Fault): void {
  const status = fault.status ?? STATUS_BY_ERROR_CODE[fault.code ?? "internal_error"];
  const code = fault.code ?? DEFAULT_CODE_BY_STATUS[status] ?? "internal_error";
  if (status === 429) response.set("Retry-After", String(fault.retryAfterSec));
  response.status(status).json({ code, message: `Injected fault with status ${status}` });
}
