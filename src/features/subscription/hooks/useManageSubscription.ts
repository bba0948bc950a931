import { useToast } from "../../../components/Toast";
import { useServices } from "../../../composition/ServicesContext";

/** Returns a function that opens the store's subscription page, and shows a failure to open it. */
export function useManageSubscription(): () => void {
  const { openSubscriptionSettings } = useServices();
  const showToast = useToast();
  return () => {
    openSubscriptionSettings().catch(() => showToast("Couldn't open the store. Open it from your home screen."));
  };
}
