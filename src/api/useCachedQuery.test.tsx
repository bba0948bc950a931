import { act, screen } from "@testing-library/react-native";
import { Text } from "../components/Text";
import { createDeferred } from "../testing/createDeferred";
import { createTestPhone } from "../testing/createTestPhone";
import { renderScreen } from "../testing/renderScreen";
import { ApiError } from "./ApiError";
import { useCachedQuery } from "./useCachedQuery";

function QueryState({ fetchData }: { fetchData: () => Promise<string> }) {
  const { data = "no data", isLoading, error } = useCachedQuery("news", fetchData);
  return <Text>{[data, isLoading && "loading", error && "failed"].filter(Boolean).join(", ")}</Text>;
}

async function renderQuery(savedCopy: string | undefined, fetchData: () => Promise<string>) {
  const scope = await createTestPhone().launchSignedIn();
  if (savedCopy) await scope.storage.writeCache("news", savedCopy);
  await renderScreen(<QueryState fetchData={fetchData} />, scope);
  await act(() => jest.advanceTimersByTimeAsync(10));
  return scope;
}

const rejectAsUnreachable = () => Promise.reject(new ApiError("unreachable", "No answer"));

test("shows the saved copy while the request is pending", async () => {
  await renderQuery("saved", () => createDeferred<string>().promise);

  expect(screen.getByText("saved")).toBeOnTheScreen();
});

test("the server's answer replaces the saved copy", async () => {
  const { storage } = await renderQuery("saved", async () => "fresh");

  expect(screen.getByText("fresh")).toBeOnTheScreen();
  expect(await storage.readCache("news")).toBe("fresh");
});

test("a failed request keeps the saved copy", async () => {
  await renderQuery("saved", rejectAsUnreachable);

  expect(screen.getByText("saved, failed")).toBeOnTheScreen();
});

test("a failed request without a saved copy ends the loading state", async () => {
  await renderQuery(undefined, rejectAsUnreachable);

  expect(screen.getByText("no data, failed")).toBeOnTheScreen();
});
