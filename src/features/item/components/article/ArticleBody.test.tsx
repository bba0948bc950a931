import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { openURL } from "expo-linking";
import { createTestItem } from "../../../../testing/createTestItem";
import { renderItem } from "../../testing/renderItem";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

const renderArticle = (body: string) => renderItem(createTestItem({ body }));

test("marks a heading for screen readers", async () => {
  await renderArticle("## The key");
  expect(screen.getByRole("heading", { name: "The key" })).toBeOnTheScreen();
});

test("numbers a list from its first number", async () => {
  await renderArticle("3. Stop\n4. Grip");
  expect(screen.getByText("4.")).toBeOnTheScreen();
});

test("shows a table's headings and cells", async () => {
  await renderArticle("| Slot | Colour |\n| - | - |\n| Point | Red |");
  expect(screen.getAllByText(/^(Slot|Colour|Point|Red)$/)).toHaveLength(4);
});

test("keeps the enclosing format in nested emphasis", async () => {
  await renderArticle("**Stop _first_, then grip**");
  expect(screen.getByText("first")).toHaveStyle({ fontFamily: "Inter_700Bold", fontStyle: "italic" });
});

test("shows raw HTML as text", async () => {
  await renderArticle("<script>alert(1)</script>");
  expect(screen.getByText("<script>alert(1)</script>")).toBeOnTheScreen();
});

test.each(["Stop &amp; grip", "**Stop &amp; grip**", "## Stop &#38; grip", "[Stop &amp; grip](https://example.com)"])(
  "decodes the entity in %s",
  async (body) => {
    await renderArticle(body);
    expect(screen.getByText("Stop & grip")).toBeOnTheScreen();
  },
);

test("leaves an entity in a code block as typed", async () => {
  await renderArticle("```\nStop &amp; grip\n```");
  expect(screen.getByText("Stop &amp; grip")).toBeOnTheScreen();
});

test("opens a web link", async () => {
  await renderArticle("[Rules](https://example.com/rules)");
  fireEvent.press(screen.getByRole("link", { name: "Rules" }));
  expect(openURL).toHaveBeenCalledWith("https://example.com/rules");
});

test("says so when no app can open a link", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No handler"));
  await renderArticle("[Write](mailto:coach@example.com)");
  fireEvent.press(screen.getByRole("link"));
  expect(await screen.findByText("No app on this phone can open that link.")).toBeOnTheScreen();
});

test("shows a link with another scheme as plain text", async () => {
  await renderArticle("[Call](tel:123)");
  expect(screen.getByText("Call")).toBeOnTheScreen();
  expect(screen.queryByRole("link")).toBeNull();
});

test("draws a random with the alt text as its caption", async () => {
  await renderArticle("![Everyone faces in](formation:4way/M)");
  expect(screen.getByLabelText("Diagram of M, Star")).toBeOnTheScreen();
  expect(screen.getByText("Everyone faces in")).toBeOnTheScreen();
});

test("draws the three panels of a block", async () => {
  await renderArticle("![](formation:4way/6)");
  expect(screen.getAllByLabelText(/^Diagram of block 6/)).toHaveLength(3);
});

test("says so when a formation is not in the catalogue", async () => {
  await renderArticle("![](formation:8way/M)");
  expect(screen.getByText("The diagram of M is not available.")).toBeOnTheScreen();
});

test("loads a picture by its media key", async () => {
  const phone = await renderArticle("![The door](media:door.jpg)");
  await screen.findByText("Not saved on this phone yet");
  expect(phone.api.requests.map(({ path }) => path)).toContain("/media/door.jpg");
});

test("shows only the caption of a picture on another host", async () => {
  await renderArticle("![The door](https://example.com/door.jpg)");
  expect(screen.getByText("The door")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
