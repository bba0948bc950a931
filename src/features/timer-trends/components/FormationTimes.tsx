import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import type { Discipline } from "../../../api/types";
import { SectionHeader } from "../../../components/SectionHeader";
import { useUserService } from "../../../composition/UserScopeContext";
import { createSavedSessionsStore } from "../../timer/services/createSavedSessionsStore";
import { calculateTrends } from "../core/calculateTrends";
import { getGroupLabel, listTrendGroups } from "../core/trendGroups";
import { TrendCard } from "./TrendCard";

/** The user's times for one formation, for its page. Renders nothing until it has been timed. */
export function FormationTimes({ discipline, code }: { discipline: Discipline; code: string }): ReactElement | null {
  const allSessions = useStore(useUserService(createSavedSessionsStore), (state) => state.sessions);
  const cards = useMemo(() => {
    const sessions = allSessions.filter(
      (session) => session.discipline === discipline && session.sequence.includes(code),
    );
    return listTrendGroups(sessions).flatMap((group) => {
      const trend = calculateTrends(sessions, group).find((candidate) => candidate.code === code);
      return trend ? { group, trend } : [];
    });
  }, [allSessions, discipline, code]);
  if (cards.length === 0) return null;

  return (
    <View className="gap-3">
      <SectionHeader title="Your times" action={{ label: "History", onPress: () => router.push("/timer/history") }} />
      {cards.map((card) => (
        <TrendCard key={getGroupLabel(card.group)} {...card} />
      ))}
    </View>
  );
}
