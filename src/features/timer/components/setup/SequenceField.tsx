import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { Discipline } from "../../../../api/types";
import { CodeKeypad } from "../../../../components/CodeKeypad";
import { Text } from "../../../../components/Text";
import { TextField } from "../../../../components/TextField";
import { appendCode, deleteLastCode, parseSequenceText } from "../../core/sequenceText";
import { StepDiagram } from "../StepDiagram";

const DIAGRAM_SIZE = 50;
const STRIP_HEIGHT = 72;

interface SequenceFieldProps {
  discipline: Discipline;
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function SequenceField({ discipline, text, error, onChange }: SequenceFieldProps): ReactElement {
  const { sequence } = parseSequenceText(text);
  return (
    <View className="gap-2">
      <TextField
        label="Sequence"
        placeholder="Tap the codes, or paste a round"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={onChange}
      />
      {/* The strip keeps its height when empty, so that the keys do not move under the thumb. */}
      <View className="justify-center" style={{ minHeight: STRIP_HEIGHT }}>
        {sequence.length === 0 ? (
          <View className="grow justify-center rounded-control border border-dashed border-border px-4">
            <Text variant="caption" color="secondary" className="text-center">
              {error ? "Fix the sequence to see its formations." : "Leave it empty to just count points."}
            </Text>
          </View>
        ) : (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: 8 }}>
            {sequence.map((code, index) => (
              <View key={index} className="items-center justify-center gap-0.5" style={{ minWidth: DIAGRAM_SIZE }}>
                <StepDiagram discipline={discipline} code={code} size={DIAGRAM_SIZE} />
                <Text variant="label">{code}</Text>
              </View>
            ))}
          </ScrollView>
        )}
      </View>
      <CodeKeypad
        onPressCode={(code) => onChange(appendCode(text, code))}
        onBackspace={() => onChange(deleteLastCode(text))}
      />
    </View>
  );
}
