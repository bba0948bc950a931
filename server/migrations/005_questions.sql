-- The client chooses the ids of questions and follow-ups, so that a retry is recognised.
CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  subject TEXT NOT NULL,
  photo_key TEXT,
  status TEXT NOT NULL CHECK (status IN ('sent', 'answered', 'closed')),
  -- Not a foreign key: a question that was queued offline is accepted whatever has become of its item.
  item_id TEXT,
  video_time_sec REAL,
  discipline TEXT,
  formation_code TEXT,
  created_at TEXT NOT NULL,
  last_activity_at TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX questions_by_user ON questions (user_id, created_at);
CREATE INDEX questions_by_status ON questions (status, last_activity_at);
CREATE UNIQUE INDEX questions_by_photo ON questions (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE replies (
  -- The order within a thread; two replies can have the same created_at.
  sequence_number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  question_id TEXT NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
  is_from_coach INTEGER NOT NULL CHECK (is_from_coach IN (0, 1)),
  created_at TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX replies_by_question ON replies (question_id);
