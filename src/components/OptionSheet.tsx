import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";
import type { Option } from "./SegmentedControl";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice; choosing closes the sheet. */
export function OptionSheet<Value>({ options, value, onChange, ...sheet }: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        <RowGroup>
          {options.map((option) => (
            <Touchable
              key={option.label}
              role="radio"
              accessibilityLabel={option.label}
              accessibilityHint={option.description}
              aria-checked={option.value === value}
              onPress={() => {
                onChange(option.value);
                sheet.onClose();
              }}
            >
              <ListRow
                title={option.label}
                subtitle={option.description}
                leading={option.leading}
                trailing={option.value === value && <Icon icon={Check} color="accent" />}
              />
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
