import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "./OfflineBanner";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { usePullToRefresh } from "./usePullToRefresh";

interface ScreenProps extends ScreenHeaderProps {
  /** Pass false when the content is its own list or must fill the screen. It then has no padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ isScrollable = true, onRefresh, footer, children, ...header }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const bottomInset = header.isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View className="flex-1 bg-background">
      {/* The keyboard covers the home bar, so the footer's inset slides behind it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footer ? -bottomInset : 0} style={{ flex: 1 }}>
        <ScreenHeader {...header} />
        <OfflineBanner />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, gap: 16, padding: 16, paddingBottom: 24 + contentInset }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1" style={{ paddingBottom: contentInset }}>
            {children}
          </View>
        )}
        {footer && (
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: 12 + bottomInset }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
