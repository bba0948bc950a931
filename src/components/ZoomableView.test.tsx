import { act, render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ZoomableView } from "./ZoomableView";

function renderView() {
  const onZoomChange = jest.fn();
  render(
    <GestureHandlerRootView>
      <ZoomableView onZoomChange={onZoomChange}>{null}</ZoomableView>
    </GestureHandlerRootView>,
  );
  return onZoomChange;
}

async function fireDoubleTap() {
  await act(async () => fireGestureHandler(getByGestureTestId("zoom-double-tap"), [{ x: 10, y: 10 }]));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test("leaves drags to its parent while unzoomed", () => {
  renderView();
  expect(getByGestureTestId("zoom-pan")).toMatchObject({ config: { enabled: false } });
});

test("a double tap zooms in, and a second one resets", async () => {
  const onZoomChange = renderView();
  await fireDoubleTap();
  await fireDoubleTap();
  expect(onZoomChange.mock.calls).toEqual([[true], [false]]);
});
