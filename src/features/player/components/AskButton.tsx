import { router } from "expo-router";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { getSeekTargetSec } from "../core/frames";
import type { Playback } from "../services/createPlayback";

/** Pauses, and opens a question about the frame on screen. */
export function AskButton({ playback, itemId }: { playback: Playback; itemId: string }): ReactElement {
  function openQuestion(): void {
    playback.pause();
    const { frameIndex, frameRate } = playback.store.getState();
    // The middle of the frame still names that frame after rounding.
    const videoTimeSec = getSeekTargetSec(frameIndex, frameRate, "containing").toFixed(3);
    router.push(`/ask/new?itemId=${encodeURIComponent(itemId)}&videoTimeSec=${videoTimeSec}`);
  }
  return <IconButton icon={MessageCircleQuestionMark} accessibilityLabel="Ask about this" onPress={openQuestion} />;
}
