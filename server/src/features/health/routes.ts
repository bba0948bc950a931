import { z } from "zod";
import { getStatement } from "../../db/getStatement";
import { definePublicRoute, type Route } from "../../http/defineRoute";

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: "get",
    path: "/health",
    summary: "Answers 200 while the database answers.",
    response: z.object({ status: z.literal("ok") }),
    handle: ({ database }) => {
      getStatement(database, "SELECT count(*) FROM schema_migrations").get();
      return { status: "ok" as const };
    },
  }),
];
