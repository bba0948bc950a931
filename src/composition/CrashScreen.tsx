import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { EmptyState } from "../components/EmptyState";
import { ThemeScope } from "../theme/ThemeScope";
import { useServices } from "./ServicesContext";

/** Replaces the app after a rendering error, which React does not pass to the global error handler. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-background">
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your downloads, draws and results are safe."
        action={{ label: "Reopen OnLevel", onPress: () => void retry() }}
      />
    </ThemeScope>
  );
}
