import { router, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Notice } from "../../../../components/Notice";
import { useUserService } from "../../../../composition/UserScopeContext";
import { formatCount } from "../../../../core/formatCount";
import { getSetupTitle } from "../../core/labels";
import { createUnsavedSessionsStore } from "../../services/createUnsavedSessionsStore";
import { getResultHref } from "../../timerRoutes";

/** Leads back to the runs that the app was closed on. */
export function UnsavedSessionNotices(): ReactElement {
  const isFocused = useIsFocused();
  // Under a running timer this screen is still mounted, and must not render for every tap.
  const sessions = useStore(useUserService(createUnsavedSessionsStore), (state) => (isFocused ? state.sessions : null));
  return (
    <>
      {sessions?.map((session) => (
        <Notice
          key={session.id}
          tone="warning"
          message={`Not saved yet: ${getSetupTitle(session)} (${formatCount(session.taps.length, "tap")})`}
          action={{ label: "Review", onPress: () => router.push(getResultHref(session.id)) }}
        />
      ))}
    </>
  );
}
