import { useForm, useSelector } from "@tanstack/react-form";
import { router } from "expo-router";
import Dices from "lucide-react-native/icons/dices";
import { useState, type ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { DisciplineToggle } from "../../../../components/DisciplineToggle";
import { Notice } from "../../../../components/Notice";
import { RowGroup } from "../../../../components/RowGroup";
import { Screen } from "../../../../components/Screen";
import { SectionHeader } from "../../../../components/SectionHeader";
import { StepperRow } from "../../../../components/StepperRow";
import { SwitchRow } from "../../../../components/SwitchRow";
import { useUserScope, useUserService } from "../../../../composition/UserScopeContext";
import { usePreferences } from "../../../../services/usePreferences";
import { PoolUnavailable } from "../../../formations/components/PoolUnavailable";
import { createPracticeDraw } from "../../core/createPracticeDraw";
import { describeConflict } from "../../core/describeConflict";
import { createDrawRules, getClass } from "../../core/drawPool";
import { MAX_ROUND_COUNT } from "../../core/generateDraw";
import { createDrawDraftStore } from "../../createDrawDraftStore";
import { useDrawPool } from "../../hooks/useDrawPool";
import { useSaveDraw } from "../../hooks/useSaveDraw";
import { ClassRow } from "../ClassRow";
import { GeneratorSkeleton } from "../skeletons";
import { ConstraintRows } from "./ConstraintRows";

export function GeneratorScreen(): ReactElement {
  const { getRandomInt } = useUserScope();
  const draftStore = useUserService(createDrawDraftStore);
  const [initialSettings] = useState(() => draftStore.getState().generatorSettings);
  const [{ discipline }, savePreferences] = usePreferences();
  const pool = useDrawPool(discipline);
  const { saveDraw, isSaving } = useSaveDraw();

  const form = useForm({
    defaultValues: initialSettings,
    listeners: { onChange: ({ formApi }) => draftStore.setState({ generatorSettings: formApi.state.values }) },
    onSubmit: ({ value }) => {
      if (pool) saveDraw(createPracticeDraw(pool, value, getRandomInt), ({ id }) => router.replace(`/draws/${id}`));
    },
  });
  const { classId, constraints } = useSelector(form.store, (state) => state.values);
  const conflict = pool && describeConflict(createDrawRules(pool, classId, constraints), getClass(pool, classId).name);

  const footer = pool && (
    <>
      {conflict !== undefined && <Notice tone="warning" message={conflict} />}
      <Button
        label="Generate"
        icon={Dices}
        isDisabled={conflict !== undefined}
        isLoading={isSaving}
        onPress={() => void form.handleSubmit()}
      />
    </>
  );

  return (
    <Screen title="Generate a draw" footer={footer}>
      <DisciplineToggle value={discipline} onChange={(value) => savePreferences({ discipline: value })} />
      {pool ? (
        <>
          <RowGroup>
            <form.Field name="classId">
              {(field) => <ClassRow pool={pool} classId={field.state.value} onChange={field.handleChange} />}
            </form.Field>
            <form.Field name="roundCount">
              {(field) => (
                <StepperRow
                  title="Rounds"
                  unit="rounds"
                  minimum={1}
                  maximum={MAX_ROUND_COUNT}
                  value={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
            <form.Field name="hasTieBreak">
              {(field) => (
                <SwitchRow title="Add a tie-break round" value={field.state.value} onChange={field.handleChange} />
              )}
            </form.Field>
          </RowGroup>
          <SectionHeader title="Constraints" />
          <form.Field name="constraints">
            {(field) => (
              <ConstraintRows
                classCodes={getClass(pool, classId).formationCodes}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        </>
      ) : (
        <PoolUnavailable skeleton={<GeneratorSkeleton />} />
      )}
    </Screen>
  );
}
