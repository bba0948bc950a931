import { launchImageLibraryAsync, type ImagePickerResult } from "expo-image-picker";
import { createMediaPicker } from "./createMediaPicker";

// The double has no permission functions, so a call to one fails the test.
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);
const PICKED_RESULT: ImagePickerResult = { canceled: false, assets: [{ uri: "file:///a.jpg", width: 4, height: 3 }] };

test("returns the picked photo's URI", async () => {
  launchPicker.mockResolvedValue(PICKED_RESULT);

  expect(await createMediaPicker().pickPhoto()).toEqual({ status: "picked", uri: "file:///a.jpg" });
});

test("asks both platforms to convert HEIC", async () => {
  launchPicker.mockResolvedValue(PICKED_RESULT);

  await createMediaPicker().pickPhoto();

  const options = launchPicker.mock.lastCall?.[0];
  expect(options?.preferredAssetRepresentationMode).toBe("compatible");
  expect(options?.quality).toBeLessThan(1);
});

test("reports a closed picker as cancelled", async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await createMediaPicker().pickVideo()).toEqual({ status: "cancelled" });
});

test("reports a refused permission as denied", async () => {
  const code = "ERR_USER_REJECTED_PERMISSIONS";
  launchPicker.mockRejectedValue(Object.assign(new Error("User rejected permissions"), { code }));

  expect(await createMediaPicker().pickPhoto()).toEqual({ status: "denied" });
});

test("passes on any other failure", async () => {
  launchPicker.mockRejectedValue(Object.assign(new Error("Unreadable"), { code: "ERR_FAILED_TO_READ_IMAGE" }));

  await expect(createMediaPicker().pickPhoto()).rejects.toThrow("Unreadable");
});
