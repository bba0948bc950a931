import type { ServerContext } from "../../composition/ServerContext";
import { emailSchema } from "../auth/schemas";
import { findOrCreateUser, findUserByEmail } from "../auth/userQueries";
import { grantPlan } from "./planGrants";
import { MAX_GRANT_DAY_COUNT, planGrantSchema, type Plan } from "./schemas";

const USAGE = "Usage: grant-plan <email> <4-way|8-way> <days>";

/** Reads a plan in any usual spelling, such as `four_way`, `4-way`, `4way` or `Eight Way`. */
function parsePlan(text: string): Plan | undefined {
  const compactText = text.toLowerCase().replace(/[\s\p{Pd}_]/gu, "");
  if (/^(4|four)(way)?$/.test(compactText)) return "four_way";
  if (/^(8|eight)(way)?$/.test(compactText)) return "eight_way";
  return undefined;
}

function reportUsageError(message: string): number {
  console.error(`${message}\n${USAGE}`);
  return 1;
}

/** Runs `grant-plan <email> <plan> <days>` and returns the exit code. Creates the user if the address is new. */
export async function runGrantPlanCommand(context: ServerContext, args: string[]): Promise<number> {
  if (args.length < 3) return reportUsageError(`Expected 3 arguments; received ${args.length}`);
  // An unquoted plan such as `4 way` arrives as two arguments.
  const planText = args.slice(1, -1).join(" ");

  const email = emailSchema.safeParse(args[0]).data;
  const plan = parsePlan(planText);
  const dayCount = planGrantSchema.shape.dayCount.safeParse(Number(args.at(-1))).data;
  if (!email) return reportUsageError(`email must be an email address; received "${args[0]}"`);
  if (!plan) return reportUsageError(`plan must be 4-way or 8-way; received "${planText}"`);
  if (!dayCount) {
    return reportUsageError(`days must be an integer from 1 to ${MAX_GRANT_DAY_COUNT}; received "${args.at(-1)}"`);
  }

  if (!findUserByEmail(context, email)) console.log(`${email} had no account, so one was created; check the spelling`);
  const user = findOrCreateUser(context, email);
  const entitlement = grantPlan(context, { userId: user.id, plan, dayCount });
  console.log(`${email} has the ${entitlement.plan} plan until ${entitlement.expiresAt}`);
  return 0;
}
