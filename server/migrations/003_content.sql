-- One row per change to the catalogue. Cursors name the random id, not the number: a restored backup reuses numbers
-- but never ids, so a cursor from the discarded history is recognised as unknown.
CREATE TABLE catalogue_revisions (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(12))))
) STRICT;
INSERT INTO catalogue_revisions (number) VALUES (0);

-- Rows are never deleted: a withdrawn row is what tells a cursor to drop the item.
CREATE TABLE content_items (
  id TEXT PRIMARY KEY,
  revision_number INTEGER NOT NULL REFERENCES catalogue_revisions (number),
  status TEXT NOT NULL CHECK (status IN ('draft', 'published', 'withdrawn')),
  published_at TEXT NOT NULL,
  is_free INTEGER NOT NULL CHECK (is_free IN (0, 1)),
  is_coach_edited INTEGER NOT NULL CHECK (is_coach_edited IN (0, 1)),
  source_fingerprints_json TEXT NOT NULL,
  -- The ContentItem as a subscriber receives it.
  item_json TEXT NOT NULL
) STRICT;
CREATE INDEX content_items_by_revision ON content_items (revision_number);
CREATE INDEX content_items_by_publication ON content_items (status, published_at);

CREATE TABLE item_media (
  media_key TEXT NOT NULL,
  item_id TEXT NOT NULL REFERENCES content_items (id) ON DELETE CASCADE,
  is_poster INTEGER NOT NULL CHECK (is_poster IN (0, 1)),
  PRIMARY KEY (media_key, item_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX item_media_by_item ON item_media (item_id);

-- At most one row: formations and classes are replaced and sent together.
CREATE TABLE dive_pool (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  revision_number INTEGER NOT NULL REFERENCES catalogue_revisions (number),
  pool_json TEXT NOT NULL
) STRICT;
