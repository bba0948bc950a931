export class StorageError extends Error {
  readonly operation: "read" | "write";

  constructor(operation: "read" | "write", key: string, cause: unknown) {
    super(`Failed to ${operation} storage key ${key}`, { cause });
    this.name = "StorageError";
    this.operation = operation;
  }
}
