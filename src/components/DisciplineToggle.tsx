import type { ReactElement } from "react";
import type { Discipline } from "../api/types";
import { DISCIPLINE_LABELS, DISCIPLINES } from "../core/disciplines";
import { SegmentedControl } from "./SegmentedControl";

const OPTIONS = DISCIPLINES.map((value) => ({ value, label: DISCIPLINE_LABELS[value] }));

export function DisciplineToggle(props: { value: Discipline; onChange: (value: Discipline) => void }): ReactElement {
  return <SegmentedControl accessibilityLabel="Discipline" options={OPTIONS} isSizedByLabels {...props} />;
}
