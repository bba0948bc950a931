import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from "expo-image-picker";
import type { MediaPicker, PickResult } from "../ports/MediaPicker";

// The system picker needs no permission, so none is requested.
async function pickAsset(options: ImagePickerOptions): Promise<PickResult> {
  try {
    const uri = (await launchImageLibraryAsync(options)).assets?.[0]?.uri;
    return uri ? { status: "picked", uri } : { status: "cancelled" };
  } catch (error) {
    if (error instanceof Error && "code" in error && /PERMISSION/.test(String(error.code))) return { status: "denied" };
    throw error;
  }
}

export function createMediaPicker(): MediaPicker {
  return {
    // The server cannot read HEIC: `Compatible` makes iOS convert it, and a quality below 1 makes Android do so.
    pickPhoto: () =>
      pickAsset({
        mediaTypes: ["images"],
        quality: 0.7,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    pickVideo: () => pickAsset({ mediaTypes: ["videos"] }),
  };
}
