-- Plans given by staff. A user's entitlement is the one that expires last.
CREATE TABLE plan_grants (
  id INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  plan TEXT NOT NULL CHECK (plan IN ('four_way', 'eight_way')),
  expires_at TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX plan_grants_by_user ON plan_grants (user_id, expires_at, plan);
