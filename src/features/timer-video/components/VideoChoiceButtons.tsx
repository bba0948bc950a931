import Film from "lucide-react-native/icons/film";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Button } from "../../../components/Button";
import { useOpenItem } from "../../library/hooks/useOpenItem";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { MAX_SEQUENCE_LENGTH, MAX_TITLE_LENGTH, type TimerSetup } from "../../timer/core/TimerSession";
import { usePickVideo } from "../hooks/usePickVideo";
import { useStartVideoRun } from "../hooks/useStartVideoRun";
import { LibraryVideoSheet } from "./LibraryVideoSheet";

interface VideoChoiceButtonsProps {
  /** Undefined while the form is invalid. */
  setup: TimerSetup | undefined;
  /** The library video that the screen was opened for. */
  item: ContentItem | undefined;
}

export function VideoChoiceButtons({ setup, item }: VideoChoiceButtonsProps): ReactElement {
  const startVideoRun = useStartVideoRun("push");
  const canAccessItem = useCanAccessItem();
  const openItem = useOpenItem();
  const { isPicking, pickVideo } = usePickVideo();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);

  async function timePhoneClip(): Promise<void> {
    const uri = await pickVideo();
    if (uri && setup) startVideoRun({ setup, video: { kind: "phone", uri } });
  }

  function timeLibraryVideo(video: ContentItem): void {
    setIsLibraryOpen(false);
    if (!canAccessItem(video)) return openItem(video);
    if (!setup) return;
    // The form of a preselected video was filled from it, so an empty sequence there is the user's choice.
    const sequence = item || setup.sequence.length > 0 ? setup.sequence : video.formationCodes;
    startVideoRun({
      setup: {
        ...setup,
        sequence: sequence.slice(0, MAX_SEQUENCE_LENGTH),
        title: video.title.slice(0, MAX_TITLE_LENGTH),
      },
      video: { kind: "library", itemId: video.id },
    });
  }

  if (item)
    return <Button label="Time this video" icon={Film} isDisabled={!setup} onPress={() => timeLibraryVideo(item)} />;
  return (
    <View className="flex-row gap-2">
      <Button
        label="Library"
        accessibilityLabel="Library video"
        variant="secondary"
        isDisabled={!setup}
        onPress={() => setIsLibraryOpen(true)}
      />
      <Button
        label="Choose a clip"
        icon={Film}
        className="flex-1"
        isDisabled={!setup}
        isLoading={isPicking}
        onPress={() => void timePhoneClip()}
      />
      {setup && (
        <LibraryVideoSheet
          isOpen={isLibraryOpen}
          discipline={setup.discipline}
          onSelect={timeLibraryVideo}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
    </View>
  );
}
