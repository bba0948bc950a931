import { millisecondsInDay } from "date-fns/constants";
import { ApplicationError, type ErrorCode } from "../../errors";

export interface DailyLimit {
  maxCount: number;
  errorCode: ErrorCode;
  subject: string;
}

export const QUESTION_LIMIT: DailyLimit = { maxCount: 5, errorCode: "question_limit_reached", subject: "questions" };
export const FOLLOW_UP_LIMIT: DailyLimit = { maxCount: 20, errorCode: "rate_limited", subject: "follow-ups" };

/** Throws if the last 24 hours already hold `maxCount` of `sentTimes`, which must be sorted newest first. */
export function assertBelowDailyLimit(limit: DailyLimit, sentTimes: string[], currentTime: Date): void {
  const limitingTime = sentTimes[limit.maxCount - 1];
  if (limitingTime === undefined) return;
  const retryAfterSec = Math.ceil((Date.parse(limitingTime) + millisecondsInDay - currentTime.getTime()) / 1000);
  if (retryAfterSec <= 0) return;
  const message = `The limit is ${limit.maxCount} ${limit.subject} in 24 hours; retry in ${retryAfterSec} s`;
  throw new ApplicationError(limit.errorCode, message, { retryAfterSec });
}
