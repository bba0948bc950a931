import { lockAsync, OrientationLock } from "expo-screen-orientation";

export function lockOrientation(orientation: "portrait" | "landscape"): Promise<void> {
  return lockAsync(orientation === "portrait" ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE);
}
