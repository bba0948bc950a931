-- A deleted item keeps only its id, as a withdrawn row: cursors still learn to drop it, and an import does not revive it.
ALTER TABLE content_items ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0
  CHECK (is_deleted = 0 OR (is_deleted = 1 AND status = 'withdrawn'));
