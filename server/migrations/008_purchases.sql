-- Subscriptions bought in an app store, as the store last described them. `id` is the store's, so each has one owner.
CREATE TABLE purchases (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  proof TEXT NOT NULL,
  plan TEXT NOT NULL CHECK (plan IN ('four_way', 'eight_way')),
  expires_at TEXT NOT NULL,
  is_revoked INTEGER NOT NULL CHECK (is_revoked IN (0, 1)),
  verified_at TEXT NOT NULL
) STRICT;
CREATE INDEX purchases_by_user ON purchases (user_id);
