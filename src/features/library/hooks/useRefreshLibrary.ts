import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";

/** Returns a function that fetches new content and the entitlement that decides its locks. */
export function useRefreshLibrary(): () => Promise<unknown> {
  const catalogue = useCatalogue();
  const entitlement = useEntitlement();
  return () => Promise.all([catalogue.refresh(), entitlement.refresh()]);
}
