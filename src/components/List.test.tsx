import { act, render, screen } from "@testing-library/react-native";
import { List } from "./List";
import { Text } from "./Text";

const createList = (codes: string[]) => <List data={codes} renderItem={({ item }) => <Text>{item}</Text>} />;

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout && element.parent) element = element.parent;
  return element.props.onLayout;
}

test("ignores the pending layout event of a row that has been removed", () => {
  render(createList(["A", "B", "C"]));
  const handleLayout = getCellLayoutHandler("C");
  screen.rerender(createList(["A"]));
  expect(() => act(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }))).not.toThrow();
});
