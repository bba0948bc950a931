import { ApplicationError } from "../../errors";

/** Runs `operation`, and puts `fileName` before the message of an expected failure. */
export async function withFileName<Result>(fileName: string, operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof ApplicationError)) throw error;
    throw new ApplicationError(error.code, `${fileName}: ${error.message}`, { cause: error });
  }
}
