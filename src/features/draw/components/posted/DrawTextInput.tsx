import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { IconButton } from "../../../../components/IconButton";
import { TextField } from "../../../../components/TextField";
import { useToast } from "../../../../components/Toast";
import type { PoolFormation } from "../../core/Draw";
import { appendRound } from "../../core/editDrawText";
import { MAX_DRAW_TEXT_LENGTH } from "../../core/parseDrawText";
import { RoundKeypadSheet } from "../RoundKeypadSheet";

interface DrawTextInputProps {
  text: string;
  error: string | undefined;
  roundCount: number;
  formationPool: readonly PoolFormation[];
  onChange: (text: string) => void;
}

/** Three ways to enter one text: the clipboard, the keyboard and the code keypad. */
export function DrawTextInput({ text, error, roundCount, formationPool, onChange }: DrawTextInputProps): ReactElement {
  const showToast = useToast();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const [keypadCodes, setKeypadCodes] = useState<string[]>([]);

  const pasteClipboard = async (): Promise<void> => {
    // iOS also gives an empty string when the user refuses the paste.
    const clipboardText = await getStringAsync().catch(() => "");
    if (clipboardText.trim() === "") showToast("Nothing to paste. Copy the draw first.");
    else if (clipboardText.length > MAX_DRAW_TEXT_LENGTH) showToast("That is too long. Copy only the draw.");
    else onChange(clipboardText);
  };
  const addKeypadRound = (): void => {
    if (keypadCodes.length > 0) onChange(appendRound(text, roundCount + 1, keypadCodes));
    setKeypadCodes([]);
  };
  const closeKeypad = (): void => {
    addKeypadRound();
    setIsKeypadOpen(false);
  };

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          label="Paste from clipboard"
          icon={ClipboardPaste}
          variant={text === "" ? "primary" : "secondary"}
          className="flex-1"
          onPress={() => void pasteClipboard()}
        />
        <IconButton
          icon={Keyboard}
          variant="filled"
          size={48}
          accessibilityLabel="Enter rounds with the keypad"
          onPress={() => setIsKeypadOpen(true)}
        />
      </View>
      <TextField
        label="Draw"
        value={text}
        error={error}
        hint={
          text === "" ? "One round per line. A line above them names the draw, and TB: marks the tie-break." : undefined
        }
        placeholder={"Spring league\nR1: A-13-K-5\nR2: 21-B-7"}
        onChangeText={onChange}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        className="max-h-36"
      />
      <RoundKeypadSheet
        isOpen={isKeypadOpen}
        title={`Round ${roundCount + 1}`}
        codes={keypadCodes}
        formationPool={formationPool}
        onChange={setKeypadCodes}
        onClose={closeKeypad}
        footer={
          <View className="flex-row gap-2">
            <Button
              label="Next round"
              variant="secondary"
              className="flex-1"
              isDisabled={keypadCodes.length === 0}
              onPress={addKeypadRound}
            />
            <Button label="Done" className="flex-1" onPress={closeKeypad} />
          </View>
        }
      />
    </>
  );
}
