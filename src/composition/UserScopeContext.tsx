import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import type { UserScope, UserServiceFactory } from "./createUserScope";

const UserScopeContext = createContext<UserScope | null>(null);

export function UserScopeProvider({ scope, children }: { scope: UserScope; children: ReactNode }): ReactElement {
  return (
    <UserScopeContext key={scope.userId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </UserScopeContext>
  );
}

export function useUserScope(): UserScope {
  const scope = useContext(UserScopeContext);
  if (!scope) throw new Error("useUserScope requires a signed-in user");
  return scope;
}

/** `createService` identifies the service, so it must be a module-level function. */
export function useUserService<Service>(createService: UserServiceFactory<Service>): Service {
  return useUserScope().getService(createService);
}
