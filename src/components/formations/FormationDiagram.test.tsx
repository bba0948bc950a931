import { render, screen } from "@testing-library/react-native";
import { STAR, SWITCHING_BLOCK } from "../../core/formations/testing/testFormations";
import { FormationDiagram } from "./FormationDiagram";

test("names the panel's shape for screen readers", () => {
  render(<FormationDiagram formation={SWITCHING_BLOCK} panel="second" size={64} />);
  expect(screen.getByRole("img", { name: "Diagram of block 3, Second Star" })).toBeTruthy();
});

test("a given label hides the formation's name", () => {
  render(<FormationDiagram formation={STAR} size={64} accessibilityLabel="Which formation is this?" />);
  expect(screen.queryByLabelText(/Star/)).toBeNull();
});
