import { format } from "date-fns/format";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { IconButton } from "../../../../components/IconButton";
import { Notice } from "../../../../components/Notice";
import { Screen } from "../../../../components/Screen";
import { ResultVideo } from "../../../timer-video/components/ResultVideo";
import type { TimerSession } from "../../core/TimerSession";
import { useSessionActions } from "../../hooks/useSessionActions";
import { DeleteResultButton } from "./DeleteResultButton";
import { LeaveGuard } from "./LeaveGuard";
import { ResultDetails } from "./ResultDetails";
import { ResultFooter } from "./ResultFooter";

export function TimerResult({ session, isSaved }: { session: TimerSession; isSaved: boolean }): ReactElement {
  const actions = useSessionActions(session, isSaved);
  // An object, so that selecting the same tap again seeks again.
  const [selection, setSelection] = useState<{ tapMs: number }>();
  const [sessionBeforeDeletion, setSessionBeforeDeletion] = useState<TimerSession>();

  async function editSession(editedSession: TimerSession): Promise<void> {
    if (!(await actions.updateSession(editedSession))) return;
    setSessionBeforeDeletion(editedSession.taps.length < session.taps.length ? session : undefined);
  }

  return (
    <Screen
      title="Result"
      subtitle={format(session.createdAt, "d MMM yyyy, HH:mm")}
      isScrollable={false}
      actions={
        <>
          {isSaved && <DeleteResultButton actions={actions} />}
          <IconButton
            icon={Share}
            variant="filled"
            accessibilityLabel="Share as text"
            onPress={() => void actions.shareSession()}
          />
        </>
      }
      footer={
        <>
          {sessionBeforeDeletion && (
            <Notice
              message="Tap deleted."
              action={{ label: "Undo", onPress: () => void editSession(sessionBeforeDeletion) }}
            />
          )}
          <ResultFooter session={session} isSaved={isSaved} actions={actions} />
        </>
      }
    >
      {session.video && (
        <ResultVideo
          video={session.video}
          selection={selection}
          onReplaceVideo={(video) => void editSession({ ...session, video })}
        />
      )}
      <ResultDetails
        session={session}
        onEdit={(editedSession) => void editSession(editedSession)}
        selectedTapMs={selection?.tapMs}
        onSelectTap={session.video && ((tapMs) => setSelection({ tapMs }))}
      />
      <LeaveGuard isSaved={isSaved} actions={actions} />
    </Screen>
  );
}
