import { Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";
import { useServices } from "./ServicesContext";
import { startUserServices } from "./startUserServices";
import { UserScopeProvider } from "./UserScopeContext";

export function SignedInLayout(): ReactElement | null {
  const scope = useStore(useServices().userScopeStore);
  useEffect(() => {
    if (scope) startUserServices(scope);
  }, [scope]);
  if (!scope) return null;

  return (
    <UserScopeProvider scope={scope}>
      <Stack screenOptions={{ headerShown: false }} />
    </UserScopeProvider>
  );
}
