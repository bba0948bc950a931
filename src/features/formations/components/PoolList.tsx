import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../api/types";
import { Chip } from "../../../components/Chip";
import { List } from "../../../components/List";
import { usePullToRefresh } from "../../../components/usePullToRefresh";
import { getSlot } from "../../../core/formations/slots";
import { SyncFailureNotice } from "../../catalogue/components/SyncFailureNotice";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { listPoolRows } from "../core/listPoolRows";
import { useClassFormations } from "../hooks/useClassFormations";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { ClassFilterChip } from "./ClassFilterChip";
import { MirrorButton } from "./MirrorButton";
import { PoolRowView } from "./PoolRowView";
import { SlotSheet } from "./SlotSheet";

export function PoolList({ discipline }: { discipline: Discipline }): ReactElement {
  const [classId, setClassId] = useState<string>();
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  const { highlightedSlot } = useDiagramOptions(discipline);
  const formations = useClassFormations(discipline, classId);
  const rows = useMemo(() => listPoolRows(formations), [formations]);
  const refreshControl = usePullToRefresh(useCatalogue().refresh);
  const slotName = highlightedSlot === undefined ? undefined : getSlot(discipline, highlightedSlot).name;

  const header = (
    <View className="gap-1 py-2">
      <View className="flex-row items-start gap-1">
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          <ClassFilterChip discipline={discipline} classId={classId} onChange={setClassId} />
          <Chip
            label={slotName ?? "My slot"}
            accessibilityLabel={`My slot: ${slotName ?? "not chosen"}`}
            isSelected={slotName !== undefined}
            trailingIcon={ChevronDown}
            onPress={() => setIsSlotSheetOpen(true)}
          />
        </View>
        <MirrorButton />
      </View>
      <SyncFailureNotice />
    </View>
  );

  return (
    <>
      <List
        data={rows}
        renderItem={({ item }) => <PoolRowView row={item} />}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: 16 }}
      />
      <SlotSheet discipline={discipline} isOpen={isSlotSheetOpen} onClose={() => setIsSlotSheetOpen(false)} />
    </>
  );
}
