import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

/** Shared exports, and the output directories of expo-print and expo-image-picker. Loaded fonts are cached here too. */
const USER_ENTRY_PATTERN = /\.(pdf|csv)$|^(Print|ImagePicker)$/;

export async function clearTemporaryFiles(): Promise<void> {
  for (const entry of new Directory(Paths.cache).list()) {
    if (USER_ENTRY_PATTERN.test(entry.name)) entry.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
