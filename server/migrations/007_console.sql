-- Coaches are separate from users: an app account grants no console access, and deleting one removes no coach.
CREATE TABLE coaches (
  email TEXT PRIMARY KEY,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE coach_sessions (
  token_hash BLOB PRIMARY KEY,
  coach_email TEXT NOT NULL REFERENCES coaches (email) ON DELETE CASCADE,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- One uploaded video, from its first byte until a coach dismisses the result. Its source file is uploads/<id>.
CREATE TABLE video_jobs (
  id TEXT PRIMARY KEY,
  -- Equals id when the job creates a new item, which exists only once the job is done.
  item_id TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('uploading', 'queued', 'processing', 'failed', 'done')),
  file_name TEXT NOT NULL,
  file_modified_at_ms INTEGER NOT NULL,
  size_bytes INTEGER NOT NULL,
  -- Counts only bytes that have been flushed to disk.
  received_bytes INTEGER NOT NULL DEFAULT 0 CHECK (received_bytes <= size_bytes),
  settings_json TEXT NOT NULL,
  progress_percent INTEGER NOT NULL DEFAULT 0,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  error_message TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX video_jobs_by_status ON video_jobs (status);
