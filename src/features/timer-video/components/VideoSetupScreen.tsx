import type { ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import { formatSequence } from "../../../core/codeSequence";
import { useCatalogueItem } from "../../catalogue/hooks/useCatalogueItem";
import { SetupForm } from "../../timer/components/setup/SetupForm";
import { SetupLoadingScreen } from "../../timer/components/setup/SetupLoadingScreen";
import type { TimerParameters } from "../../timer/core/timerParameters";
import { useTimerSetup } from "../../timer/hooks/useTimerSetup";
import { VideoChoiceButtons } from "./VideoChoiceButtons";

const TITLE = "Time a video";
const CLIP_ADVICE = "Clips stay on this phone. A clip shot in slow motion gives slowed times.";

interface VideoSetupScreenProps {
  parameters: TimerParameters;
  /** Preselects a library video. */
  itemId?: string;
}

export function VideoSetupScreen({ parameters, itemId }: VideoSetupScreenProps): ReactElement {
  const catalogueItem = useCatalogueItem(itemId);
  const item = catalogueItem.item?.type === "video" ? catalogueItem.item : undefined;
  const initialSetup = useTimerSetup(
    item ? { discipline: item.discipline, codes: formatSequence(item.formationCodes), title: item.title } : parameters,
  );
  if (!initialSetup || (itemId && catalogueItem.isLoading)) return <SetupLoadingScreen title={TITLE} />;

  function getAdvice(): string {
    if (item) return "Library videos stay out of your trends.";
    return itemId ? `That library video isn't available. Choose another. ${CLIP_ADVICE}` : CLIP_ADVICE;
  }

  return (
    <SetupForm
      key={item?.id ?? JSON.stringify(parameters)}
      title={TITLE}
      initialSetup={initialSetup}
      introduction={<Notice message={getAdvice()} />}
      renderFooter={(setup) => <VideoChoiceButtons setup={setup} item={item} />}
    />
  );
}
