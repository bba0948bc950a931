import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { makeMutable } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { drawFormation } from "../../core/formations/drawing/drawFormation";
import { SWITCHING_BLOCK } from "../../core/formations/testing/testFormations";
import { AnimatedInter } from "./AnimatedInter";

function renderAndScrub(finalProgress: number) {
  const progress = makeMutable(0);
  const onRender = jest.fn();
  render(
    <Profiler id="inter" onRender={onRender}>
      <AnimatedInter formation={SWITCHING_BLOCK} progress={progress} size={300} />
    </Profiler>,
  );
  onRender.mockClear();
  act(() => {
    progress.set(finalProgress);
    jest.advanceTimersByTime(100);
  });
  return { onRender };
}

test("the paths follow the shared progress", () => {
  renderAndScrub(0.4);
  const expectedPath = drawFormation(SWITCHING_BLOCK, { progress: 0.4 }).paths[0].d;
  expect(screen.UNSAFE_getAllByType(Path)[0].props.jestAnimatedProps.value.d).toBe(expectedPath);
});

test("a change of progress causes no React render", () => {
  expect(renderAndScrub(0.4).onRender).not.toHaveBeenCalled();
});
