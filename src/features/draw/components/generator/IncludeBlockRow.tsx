import { useState, type ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { CodeKeypad } from "../../../../components/CodeKeypad";
import { ListRow } from "../../../../components/ListRow";
import { Sheet } from "../../../../components/Sheet";

interface IncludeBlockRowProps {
  classCodes: string[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function IncludeBlockRow({ classCodes, value, onChange }: IncludeBlockRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectBlock = (code: string | undefined): void => {
    onChange(code);
    setIsOpen(false);
  };
  return (
    <>
      <ListRow
        title="Include a block"
        value={value === undefined ? "None" : `Block ${value}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Include a block"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label="No particular block" variant="secondary" onPress={() => selectBlock(undefined)} />}
      >
        <CodeKeypad
          hasRandoms={false}
          enabledCodes={classCodes}
          selectedCodes={value === undefined ? [] : [value]}
          onPressCode={selectBlock}
        />
      </Sheet>
    </>
  );
}
