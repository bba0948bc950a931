-- Only a recipient's newest code is valid. Older rows remain for a day, because the request limits count them.
CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  -- A keyed hash of the purpose and the email address, so that no address is stored before it is verified.
  recipient_hash BLOB NOT NULL,
  code_hash BLOB NOT NULL,
  failed_attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_recipient ON sign_in_codes (recipient_hash);
CREATE INDEX sign_in_codes_by_creation ON sign_in_codes (created_at);

-- A session is the chain of refresh tokens that one sign-in starts; each refresh adds the next generation.
CREATE TABLE refresh_tokens (
  token_hash BLOB PRIMARY KEY,
  session_id TEXT NOT NULL,
  generation INTEGER NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id, generation);
CREATE INDEX refresh_tokens_by_user ON refresh_tokens (user_id);
CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);
