import "../../global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement, ReactNode } from "react";
import type { Services } from "./createServices";
import { routeContext } from "./routeContext";
import { ServicesContext } from "./ServicesContext";

/** Starts the app on `services`. The dev entry passes its controls as `overlay`. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void SplashScreen.preventAutoHideAsync();
  void services.lockOrientation("portrait");
  void services.sessionManager.restore();

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
