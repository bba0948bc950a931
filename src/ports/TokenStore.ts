import type { Session } from "../api/types";

export interface TokenStore {
  /** Resolves with null when nothing is stored, and rejects when the store cannot be read. */
  readSession: () => Promise<Session | null>;
  writeSession: (session: Session) => Promise<void>;
  deleteSession: () => Promise<void>;
}
