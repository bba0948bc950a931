import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { emailSchema } from "../auth/schemas";
import { addCoach, listCoachEmails, removeCoach } from "./coachQueries";

function parseEmailArgument(args: string[]): string {
  const email = args.length === 1 ? emailSchema.safeParse(args[0]).data : undefined;
  if (!email) throw new ApplicationError("invalid_request", `Expected one email address; received "${args.join(" ")}"`);
  return email;
}

export async function runAddCoachCommand(context: ServerContext, args: string[]): Promise<number> {
  const email = parseEmailArgument(args);
  const outcome = addCoach(context, email) ? "is now a coach" : "is already a coach";
  console.log(`${email} ${outcome} and can sign in at ${context.publicUrl ?? ""}/admin`);
  return 0;
}

export async function runRemoveCoachCommand(context: ServerContext, args: string[]): Promise<number> {
  const email = parseEmailArgument(args);
  if (!removeCoach(context, email)) throw new ApplicationError("not_found", `${email} is not a coach`);
  console.log(`${email} is no longer a coach and has been signed out of the console`);
  return 0;
}

export async function runListCoachesCommand(context: ServerContext): Promise<number> {
  console.log(listCoachEmails(context).join("\n") || "There are no coaches; add one with add-coach <email>");
  return 0;
}
