import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs the route's pattern, never the URL, headers, body or IP address: those hold credentials and personal data. */
function describeRequest(request: Request, response: Response, { responseTime }: { responseTime: number }): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    code: response.locals.errorCode,
    userId: response.locals.user?.id,
    durationMs: responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, timing) => describeRequest(request, response, timing),
  });
}
