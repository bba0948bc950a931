import FlipVertical2 from "lucide-react-native/icons/flip-vertical-2";
import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { RowGroup } from "../../../components/RowGroup";
import { SwitchRow } from "../../../components/SwitchRow";
import { DISCIPLINES } from "../../../core/disciplines";
import { usePreferences } from "../../../services/usePreferences";
import { MySlotRow } from "./MySlotRow";

/** A card of the settings that every diagram follows: the user's slot in each of `disciplines`, and the mirror. */
export function MySlotRows({ disciplines = DISCIPLINES }: { disciplines?: readonly Discipline[] }): ReactElement {
  const [{ isMirrored }, savePreferences] = usePreferences();
  return (
    <RowGroup>
      {disciplines.map((discipline) => (
        <MySlotRow key={discipline} discipline={discipline} />
      ))}
      <SwitchRow
        icon={FlipVertical2}
        title="Mirror diagrams"
        subtitle="Swaps left and right"
        value={isMirrored}
        onChange={(value) => savePreferences({ isMirrored: value })}
      />
    </RowGroup>
  );
}
