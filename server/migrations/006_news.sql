CREATE TABLE news_items (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  published_at TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX news_items_by_publication ON news_items (published_at);

-- start_date and end_date are calendar dates (YYYY-MM-DD) with no time zone. end_date is the event's last day.
CREATE TABLE events (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL CHECK (end_date >= start_date),
  location_text TEXT NOT NULL
) STRICT;
