import type { Database, Statement } from "better-sqlite3";

const statementsByDatabase = new WeakMap<Database, Map<string, Statement>>();

/** Returns the prepared statement for `sql`, compiled once per connection. `sql` must be a constant. */
export function getStatement<Row = unknown>(database: Database, sql: string): Statement<unknown[], Row> {
  const statements = statementsByDatabase.get(database) ?? new Map<string, Statement>();
  statementsByDatabase.set(database, statements);
  const statement = statements.get(sql) ?? database.prepare(sql);
  statements.set(sql, statement);
  return statement as Statement<unknown[], Row>;
}
