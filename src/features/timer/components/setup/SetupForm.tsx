import { useForm, useSelector } from "@tanstack/react-form";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { DisciplineToggle } from "../../../../components/DisciplineToggle";
import { Screen } from "../../../../components/Screen";
import { useUserService } from "../../../../composition/UserScopeContext";
import { usePreferences } from "../../../../services/usePreferences";
import { parseSequenceText } from "../../core/sequenceText";
import { createSetupFormValues, parseSetupForm, validateCustomWorkingTime } from "../../core/setupForm";
import type { TimerSetup } from "../../core/TimerSession";
import { createVenueStore } from "../../services/createVenueStore";
import { SequenceField } from "./SequenceField";
import { CountingModeField, CustomWorkingTimeField, VenueToggle, WorkingTimeField } from "./setupFields";
import { UnsavedSessionNotices } from "./UnsavedSessionNotices";

interface SetupFormProps {
  title: string;
  /** Read once. */
  initialSetup: TimerSetup;
  actions?: ReactNode;
  /** Shown above the fields. */
  introduction?: ReactNode;
  /** `setup` is undefined while a field is invalid. */
  renderFooter: (setup: TimerSetup | undefined) => ReactNode;
}

/** The screen that both the live timer and the video timer start from. */
export function SetupForm({ title, initialSetup, actions, introduction, renderFooter }: SetupFormProps): ReactElement {
  const [, savePreferences] = usePreferences();
  const venueStore = useUserService(createVenueStore);
  const [defaultValues] = useState(() => createSetupFormValues(initialSetup));
  const form = useForm({ defaultValues });
  const values = useSelector(form.store, (state) => state.values);
  const setup = parseSetupForm(values, initialSetup);

  return (
    <Screen title={title} subtitle={setup?.title || undefined} actions={actions} footer={renderFooter(setup)}>
      <UnsavedSessionNotices />
      {introduction}
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <form.Field name="discipline">
            {(field) => <DisciplineToggle value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
        </View>
        <View className="grow">
          <form.Field
            name="venue"
            // The choice applies to this run even when it cannot be stored.
            listeners={{ onChange: ({ value }) => void venueStore.update(() => value).catch(() => undefined) }}
          >
            {(field) => <VenueToggle value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
        </View>
      </View>
      <form.Field name="workingTime">
        {(field) => (
          <WorkingTimeField discipline={values.discipline} value={field.state.value} onChange={field.handleChange} />
        )}
      </form.Field>
      {values.workingTime === "custom" && (
        <form.Field
          name="customWorkingTimeText"
          validators={{ onChange: ({ value }) => validateCustomWorkingTime(value) }}
        >
          {({ state, handleChange }) => (
            <CustomWorkingTimeField value={state.value} error={state.meta.errors[0]} onChange={handleChange} />
          )}
        </form.Field>
      )}
      <form.Field name="countingMode" listeners={{ onChange: ({ value }) => savePreferences({ countingMode: value }) }}>
        {(field) => <CountingModeField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="sequenceText" validators={{ onChange: ({ value }) => parseSequenceText(value).error }}>
        {({ state, handleChange }) => (
          <SequenceField
            discipline={values.discipline}
            text={state.value}
            error={state.meta.errors[0]}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </Screen>
  );
}
