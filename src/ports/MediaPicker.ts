export type PickResult = { status: "picked"; uri: string } | { status: "cancelled" | "denied" };

/** The system picker. A picked file is a copy in the cache directory, which the system may empty. */
export interface MediaPicker {
  pickPhoto: () => Promise<PickResult>;
  pickVideo: () => Promise<PickResult>;
}
