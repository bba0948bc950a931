import { act, render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastProvider } from "../components/Toast";
import type { Services } from "../composition/createServices";
import { ServicesContext } from "../composition/ServicesContext";
import { UserScopeProvider } from "../composition/UserScopeContext";

/** Renders `element` inside the app's providers, as the signed-in user if there is one, and lets storage reads finish. */
export async function renderScreen(element: ReactElement, services: Services): Promise<void> {
  const scope = services.userScopeStore.getState();
  render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <ToastProvider>
          {scope ? <UserScopeProvider scope={scope}>{element}</UserScopeProvider> : element}
        </ToastProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}
