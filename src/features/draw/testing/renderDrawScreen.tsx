import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import type { UserScope } from "../../../composition/createUserScope";
import { DISCIPLINES } from "../../../core/disciplines";
import { createTestFormation } from "../../../testing/createTestFormation";
import { createTestPhone, TEST_START_TIME } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { serveCatalogue } from "../../../testing/serveCatalogue";
import { NO_CONSTRAINTS, type Draw } from "../core/Draw";
import { createDrawHistoryStore } from "../createDrawHistoryStore";
import { COMPETITION_CLASSES, FULL_POOL } from "./testPool";

export const SLOT_SWITCHING_CODE = "3";

export function createTestDraw(overrides: Partial<Draw> = {}): Draw {
  return {
    id: "draw-1",
    name: "Spring league",
    discipline: "4way",
    classId: "open",
    className: "Open",
    constraints: NO_CONSTRAINTS,
    rounds: [
      ["A", "13", "K", "5"],
      ["21", "B", "3"],
    ],
    hasTieBreak: false,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function createDrawPhone() {
  const phone = createTestPhone();
  const formations = DISCIPLINES.flatMap((discipline) =>
    FULL_POOL.map(({ code }) => createTestFormation(code, undefined, discipline)),
  );
  formations.find(({ code }) => code === SLOT_SWITCHING_CODE)?.geometry.block?.nextSlots.reverse();
  serveCatalogue(phone.api, { formations, classes: COMPETITION_CLASSES });
  return phone;
}

export function getSavedDraws(scope: UserScope): Draw[] {
  return scope.getService(createDrawHistoryStore).getState().value.draws;
}

export async function renderDrawScreen(element: ReactElement, draws: Draw[] = [], phone = createDrawPhone()) {
  const scope = await phone.launchSignedIn();
  if (draws.length > 0) await scope.getService(createDrawHistoryStore).update(() => ({ draws }));
  await renderScreen(element, scope);
  await flushUpdates();
  return { phone, scope };
}

async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(10));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await flushUpdates();
}

/** On iOS a menu runs its action once its modal has left the screen. */
export async function selectMenuAction(menuButtonName: string, actionName: string) {
  await pressButton(menuButtonName);
  const { onDismiss } = screen.UNSAFE_getByProps({ visible: true, transparent: true }).props;
  await pressButton(actionName);
  act(onDismiss);
  await flushUpdates();
}
