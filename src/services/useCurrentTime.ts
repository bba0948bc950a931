import { useEffect, useState } from "react";
import { useServices } from "../composition/ServicesContext";

const UPDATE_INTERVAL_MS = 60_000;

/** The time to the minute, for labels such as "Tomorrow" on a screen that stays mounted overnight. */
export function useCurrentTime(): Date {
  const { getCurrentTime, subscribeToForeground } = useServices();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(getCurrentTime());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [getCurrentTime, subscribeToForeground]);
  return currentTime;
}
