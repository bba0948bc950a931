import { destination } from "pino";
import { createServerContext } from "./composition/createServerContext";
import { parseConfiguration } from "./composition/parseConfiguration";
import { runEntryPoint } from "./composition/processLifecycle";
import type { ServerContext } from "./composition/ServerContext";
import { runCreateBackupCommand } from "./features/backup/createBackupCommand";
import { runAddCoachCommand, runListCoachesCommand, runRemoveCoachCommand } from "./features/coaches/coachCommands";
import { runGrantPlanCommand } from "./features/entitlement/grantPlanCommand";
import { runImportContentCommand } from "./features/import/importContentCommand";

interface Command {
  name: string;
  parameters: string;
  summary: string;
  /** Returns the exit code. */
  run: (context: ServerContext, args: string[]) => Promise<number>;
}

const COMMANDS: Command[] = [
  {
    name: "import-content",
    parameters: "<directory>",
    summary: "Imports the items that items.csv lists, and formations.json if the directory has one.",
    run: runImportContentCommand,
  },
  {
    name: "add-coach",
    parameters: "<email>",
    summary: "Lets the owner of this address sign in to the coach console at /admin.",
    run: runAddCoachCommand,
  },
  {
    name: "remove-coach",
    parameters: "<email>",
    summary: "Ends a coach's access to the console at once.",
    run: runRemoveCoachCommand,
  },
  {
    name: "list-coaches",
    parameters: "",
    summary: "Prints the address of every coach.",
    run: runListCoachesCommand,
  },
  {
    name: "grant-plan",
    parameters: "<email> <plan> <days>",
    summary: "Gives a user the four_way or eight_way plan without a purchase.",
    run: runGrantPlanCommand,
  },
  {
    name: "create-backup",
    parameters: "<directory>",
    summary: "Copies the database and the files that it refers to into a new or empty directory.",
    run: runCreateBackupCommand,
  },
];

const USAGE = [
  "Usage: npm --prefix server run cli -- <command>",
  ...COMMANDS.map(({ name, parameters, summary }) => `  ${name} ${parameters}\n      ${summary}`),
].join("\n\n");

await runEntryPoint(async () => {
  const [commandName, ...args] = process.argv.slice(2);
  if (commandName === "help" || process.argv.some((argument) => ["--help", "-h"].includes(argument))) {
    console.log(USAGE);
    return 0;
  }
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    console.error(commandName ? `Unknown command "${commandName}"\n\n${USAGE}` : USAGE);
    return 1;
  }

  const context = createServerContext(parseConfiguration(process.env), destination(process.stderr.fd));
  try {
    // npm runs scripts in server/, but a relative path argument starts where the command was typed.
    if (process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);
    return await command.run(context, args);
  } finally {
    context.database.close();
  }
});
