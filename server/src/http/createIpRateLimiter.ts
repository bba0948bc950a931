import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { ApplicationError } from "../errors";

const WINDOW_MINUTES = 10;

/** Answers `rate_limited`, with `Retry-After`, once an IP address exceeds `maxRequestCount` in ten minutes. */
export function createIpRateLimiter(maxRequestCount: number): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MINUTES * 60_000,
    limit: maxRequestCount,
    standardHeaders: true,
    legacyHeaders: false,
    // These checks react to headers that a client chooses, and print the client's address outside the log.
    validate: { forwardedHeader: false, ip: false },
    handler: (_request, _response, next) => {
      const message = `This IP address exceeded ${maxRequestCount} requests in ${WINDOW_MINUTES} minutes`;
      next(new ApplicationError("rate_limited", message));
    },
  });
}
