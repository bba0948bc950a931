import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState, type ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { IconButton } from "../../../../components/IconButton";
import { Sheet } from "../../../../components/Sheet";
import { TextField } from "../../../../components/TextField";
import { MAX_NOTE_LENGTH } from "../../core/TimerSession";

interface NoteButtonProps {
  note: string;
  onChange: (note: string) => void;
}

/** However the sheet is closed, the text is kept. After a failed save it is still there when the sheet reopens. */
export function NoteButton({ note, onChange }: NoteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState(note);

  function closeSheet(): void {
    setIsOpen(false);
    if (text.trim() !== note) onChange(text.trim());
  }

  return (
    <>
      <IconButton
        icon={NotebookPen}
        variant="filled"
        accessibilityLabel={note ? "Edit the note" : "Add a note"}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Note" onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
        <TextField
          label="What to remember from this dive"
          multiline
          autoFocus
          maxLength={MAX_NOTE_LENGTH}
          hint={`${text.length} of ${MAX_NOTE_LENGTH}`}
          value={text}
          onChangeText={setText}
        />
      </Sheet>
    </>
  );
}
