import Delete from "lucide-react-native/icons/delete";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { BLOCK_CODES, RANDOM_CODES } from "../core/formationCodes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const MIN_KEY_WIDTH = 44;
const MAX_COLUMN_COUNT = 8;
const SCREEN_GUTTERS = 32;

const KEY_STYLES = {
  plain: { faceClassName: "border border-border bg-input", color: "primary", textClassName: "no-underline" },
  selected: { faceClassName: "bg-accent", color: "on-accent", textClassName: "no-underline" },
  excluded: { faceClassName: "bg-danger-soft", color: "danger", textClassName: "line-through" },
} as const;

interface CodeKeypadProps {
  onPressCode: (code: string) => void;
  /** Shows these keys as selected, for toggling a set. */
  selectedCodes?: readonly string[];
  /** Shows the selected keys struck out, for a set of codes to leave out. */
  isExcluding?: boolean;
  /** Disables every other key. */
  enabledCodes?: readonly string[];
  /** Adds a backspace key, for entering a sequence. */
  onBackspace?: () => void;
  hasRandoms?: boolean;
}

interface KeyProps extends Omit<TouchableProps, "children" | "style"> {
  columnCount: number;
  faceClassName: string;
  children: ReactNode;
}

/** The target includes the gap around the key's face, so that no touch falls between two keys. */
function Key({ columnCount, faceClassName, children, ...props }: KeyProps): ReactElement {
  return (
    <Touchable {...props} className="min-h-11 p-0.5" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
      <View className={`grow items-center justify-center rounded-[10px] ${faceClassName}`}>{children}</View>
    </Touchable>
  );
}

/** The 38 formation codes. A key's accessibility label is "Random A" or "Block 13". */
export function CodeKeypad({
  onPressCode,
  selectedCodes,
  isExcluding = false,
  enabledCodes,
  onBackspace,
  hasRandoms = true,
}: CodeKeypadProps): ReactElement {
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const windowWidth = useWindowDimensions().width;
  const fittingColumnCount = Math.floor((measuredWidth ?? windowWidth - SCREEN_GUTTERS) / MIN_KEY_WIDTH);
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const selectedStyle = isExcluding ? KEY_STYLES.excluded : KEY_STYLES.selected;

  const renderKey = (kindLabel: string, code: string): ReactElement => {
    const isSelected = selectedCodes?.includes(code);
    const { faceClassName, color, textClassName } = isSelected ? selectedStyle : KEY_STYLES.plain;
    return (
      <Key
        key={code}
        accessibilityLabel={`${kindLabel} ${code}`}
        aria-selected={isSelected}
        disabled={enabledCodes !== undefined && !enabledCodes.includes(code)}
        onPress={() => onPressCode(code)}
        columnCount={columnCount}
        faceClassName={faceClassName}
      >
        <Text variant="subheading" color={color} className={textClassName} maxFontSizeMultiplier={1.4}>
          {code}
        </Text>
      </Key>
    );
  };

  return (
    <View className="-mx-0.5 gap-2" onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      {hasRandoms && (
        <View className="flex-row flex-wrap">{RANDOM_CODES.map((code) => renderKey("Random", code))}</View>
      )}
      <View className="flex-row flex-wrap">
        {BLOCK_CODES.map((code) => renderKey("Block", code))}
        {onBackspace && (
          <Key
            accessibilityLabel="Delete last formation"
            onPress={onBackspace}
            columnCount={columnCount / 2}
            faceClassName="border border-control bg-transparent"
          >
            <Icon icon={Delete} />
          </Key>
        )}
      </View>
    </View>
  );
}
