import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../theme/ThemeScope";

/** Returns a list's `refreshControl`. It spins only after a pull, never for a background refresh. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void Promise.allSettled([refresh()]).then(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
