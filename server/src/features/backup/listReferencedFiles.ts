import { join } from "node:path";
import BetterSqlite3 from "better-sqlite3";
import { MEDIA_DIRECTORY_NAME } from "../media/mediaFiles";
import { PHOTO_DIRECTORY_NAME } from "../questions/photoFiles";
import { SOURCE_DIRECTORY_NAME } from "../uploads/sourceFiles";

/** Every column that names a file. Such a file must never change once a row refers to it. */
const FILE_REFERENCES = [
  { directoryName: MEDIA_DIRECTORY_NAME, sql: "SELECT DISTINCT media_key FROM item_media" },
  { directoryName: PHOTO_DIRECTORY_NAME, sql: "SELECT photo_key FROM questions WHERE photo_key IS NOT NULL" },
  { directoryName: SOURCE_DIRECTORY_NAME, sql: "SELECT id FROM video_jobs WHERE status NOT IN ('uploading', 'done')" },
];

/** Returns the paths, relative to the data directory, of the files that the database at `snapshotPath` refers to. */
export function listReferencedFiles(snapshotPath: string): string[] {
  const snapshot = new BetterSqlite3(snapshotPath, { readonly: true });
  try {
    return FILE_REFERENCES.flatMap(({ directoryName, sql }) => {
      const fileNames = snapshot.prepare<[], string>(sql).pluck().all();
      return fileNames.map((fileName) => join(directoryName, fileName));
    });
  } finally {
    snapshot.close();
  }
}
