import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import type { User } from "./schemas";

const USER_COLUMNS = "id, email AS authProviderId, display_name AS displayName, created_at AS createdAt";

export function findUserById({ database }: ServerContext, userId: string): User | undefined {
  return getStatement<User>(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = ?`).get(userId);
}

export function findUserByEmail({ database }: ServerContext, email: string): User | undefined {
  return getStatement<User>(database, `SELECT ${USER_COLUMNS} FROM users WHERE email = ?`).get(email);
}

export function countUsers({ database }: ServerContext): number {
  return Number(getStatement(database, "SELECT count(*) FROM users").pluck().get());
}

/** `email` must already be normalised by `emailSchema`. */
export function findOrCreateUser({ database, getCurrentTime }: ServerContext, email: string): User {
  return getStatement<User>(
    database,
    `INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
     ON CONFLICT (email) DO UPDATE SET email = email RETURNING ${USER_COLUMNS}`,
  ).get(randomUUID(), email, getCurrentTime().toISOString()) as User;
}

export function updateDisplayName({ database }: ServerContext, userId: string, displayName: string | null): void {
  getStatement(database, "UPDATE users SET display_name = ? WHERE id = ?").run(displayName, userId);
}
