import { createTestSession } from "../testing/createTestPhone";
import { createSecureTokenStore } from "./createSecureTokenStore";

const mockKeychain = { items: new Map<string, { value: string; isReadableWhenLocked: boolean }>(), isLocked: false };

// The native module, under the real package. It behaves as the iOS keychain does.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setValueWithKeyAsync: async (value: string, key: string, options: { keychainAccessible?: number }) => {
    if (value.length > 2048) throw new Error("The value is too large");
    mockKeychain.items.set(key, { value, isReadableWhenLocked: options.keychainAccessible === 1 });
  },
  getValueWithKeyAsync: async (key: string) => {
    const item = mockKeychain.items.get(key);
    if (mockKeychain.isLocked && !item?.isReadableWhenLocked) throw new Error("User interaction is not allowed");
    return item?.value ?? null;
  },
  deleteValueWithKeyAsync: async (key: string) => void mockKeychain.items.delete(key),
}));

const tokenStore = createSecureTokenStore();

beforeEach(() => {
  mockKeychain.items.clear();
  mockKeychain.isLocked = false;
});

test("a stored session is readable while the phone is locked", async () => {
  const session = createTestSession();
  await tokenStore.writeSession(session);

  mockKeychain.isLocked = true;

  expect(await tokenStore.readSession()).toEqual(session);
});

test("a deleted session reads as null", async () => {
  await tokenStore.writeSession(createTestSession());

  await tokenStore.deleteSession();

  expect(await tokenStore.readSession()).toBeNull();
});

test("a failed read rejects instead of reading as null", async () => {
  mockKeychain.isLocked = true;

  await expect(tokenStore.readSession()).rejects.toThrow("User interaction is not allowed");
});

test.each(['{"accessToken":', "{}"])("the malformed value %s reads as null", async (value) => {
  await tokenStore.writeSession(createTestSession());
  mockKeychain.items.forEach((item) => (item.value = value));

  expect(await tokenStore.readSession()).toBeNull();
});
