import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { DisableFullScreenBackSwipe } from "../../../components/DisableFullScreenBackSwipe";
import { EmptyState } from "../../../components/EmptyState";
import { goBack } from "../../../components/goBack";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { formatSequence, parseCodesParameter } from "../../../core/codeSequence";
import { useFormations } from "../../catalogue/hooks/useFormations";
import { findFormations, getRoundLabel } from "../../draw/core/rounds";
import { PoolUnavailable } from "../../formations/components/PoolUnavailable";
import type { RehearsalRound } from "../core/parseRehearsalParameters";
import type { RehearsalView } from "../core/RehearsalDive";
import { useSourceRound } from "../hooks/useSourceRound";
import { Rehearsal } from "./Rehearsal";
import { RehearsalSkeleton } from "./RehearsalSkeleton";
import { RoundActions } from "./RoundActions";
import { SettingsSheet } from "./SettingsSheet";

/** Below this height the round's actions move to the header, to leave room for the stage. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

export function RoundScreen({ round }: { round: RehearsalRound }): ReactElement {
  const { discipline, codes } = round;
  const sourceRound = useSourceRound(round);
  const header = sourceRound
    ? { title: getRoundLabel(sourceRound.draw, sourceRound.roundIndex), subtitle: sourceRound.draw.name }
    : { title: round.title };
  const pool = useFormations(discipline);
  const sequence = formatSequence(codes);
  const formations = useMemo(() => findFormations(parseCodesParameter(sequence), pool), [sequence, pool]);
  const [view, setView] = useState<RehearsalView>("team");
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const openSettings = (): void => setIsSettingsOpen(true);

  const missingCode = codes.find((code) => !formations.some((formation) => formation.code === code));
  if (missingCode !== undefined) {
    return (
      <Screen {...header}>
        {pool.length === 0 ? (
          <PoolUnavailable skeleton={<RehearsalSkeleton />} />
        ) : (
          <EmptyState
            title={`${missingCode} isn't in the dive pool`}
            message="The coaches have withdrawn this formation. Edit the round to rehearse it."
            action={
              sourceRound
                ? { label: "Open the draw", onPress: () => router.dismissTo(`/draws/${sourceRound.draw.id}`) }
                : { label: "Go back", onPress: goBack }
            }
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      isScrollable={false}
      actions={
        <View className="-mr-3 flex-row">
          {isCompact && <RoundActions round={round} isCompact />}
          <IconButton icon={SlidersHorizontal} accessibilityLabel="Rehearsal settings" onPress={openSettings} />
        </View>
      }
    >
      <DisableFullScreenBackSwipe />
      <Rehearsal
        key={`${discipline} ${sequence} ${round.source?.roundIndex}`}
        round={round}
        formations={formations}
        view={view}
        onChangeView={setView}
        onOpenSettings={openSettings}
        footer={!isCompact && <RoundActions round={round} />}
      />
      <SettingsSheet discipline={discipline} isOpen={isSettingsOpen} onClose={() => setIsSettingsOpen(false)} />
    </Screen>
  );
}
