import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { useTheme } from "../../../theme/ThemeScope";
import { MAX_QUERY_LENGTH } from "../core/libraryFilters";

interface SearchFieldProps {
  value: string;
  /** The field takes the focus whenever this turns true. */
  isFocusRequested: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ value, isFocusRequested, onChange }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    // By the next frame the tab's screen is attached, which a native field needs in order to take the focus.
    if (isFocusRequested) requestAnimationFrame(() => inputRef.current?.focus());
  }, [isFocusRequested]);

  return (
    <View
      className={`flex-row items-center rounded-control border bg-input pl-3 ${isFocused ? "border-accent" : "border-transparent"}`}
    >
      <Icon icon={Search} size={18} color="secondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel="Search the library"
        placeholder="Search titles, tags, formations"
        placeholderTextColor={colors.secondary}
        keyboardAppearance={scheme}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 min-w-0 flex-1 px-2.5 font-regular text-[16px] text-primary outline-none"
      />
      {value !== "" && (
        <IconButton icon={CircleX} accessibilityLabel="Clear search" color="secondary" onPress={() => onChange("")} />
      )}
    </View>
  );
}
