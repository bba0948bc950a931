import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { FlatList, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../components/IconButton";
import { Overlay } from "../../../components/Overlay";
import { Text } from "../../../components/Text";
import { ZoomableView } from "../../../components/ZoomableView";
import { ThemeScope } from "../../../theme/ThemeScope";

const CAPTION_HEIGHT = 108;

export interface ViewerPage {
  caption: string;
  aspectRatio?: number;
  /** Fills the page. */
  content: ReactNode;
}

interface PictureViewerProps {
  pages: ViewerPage[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the screen while it is mounted. A swipe changes the page unless the picture is zoomed. */
export function PictureViewer({ pages, initialIndex, onClose }: PictureViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ViewerPage>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [zoomResetCount, setZoomResetCount] = useState(0);

  function showPage(index: number): void {
    if (isZoomed) setZoomResetCount(zoomResetCount + 1);
    setIsZoomed(false);
    setPageIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Overlay isOpen alignment="center" onClose={onClose}>
      <ThemeScope scheme="dark" className="flex-1 bg-black">
        <StatusBar style="light" />
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
          <View className="min-h-[60px] flex-row items-center px-1">
            <IconButton icon={X} accessibilityLabel="Close" size={48} onPress={onClose} />
            {pages.length > 1 && (
              <View className="flex-1 flex-row items-center justify-end">
                <IconButton
                  icon={ChevronLeft}
                  accessibilityLabel="Previous picture"
                  disabled={pageIndex <= 0}
                  onPress={() => showPage(pageIndex - 1)}
                />
                <Text variant="label" isTabular aria-live="polite">{`${pageIndex + 1} of ${pages.length}`}</Text>
                <IconButton
                  icon={ChevronRight}
                  accessibilityLabel="Next picture"
                  disabled={pageIndex >= pages.length - 1}
                  onPress={() => showPage(pageIndex + 1)}
                />
              </View>
            )}
          </View>
          <FlatList
            ref={listRef}
            testID="picture-pages"
            horizontal
            pagingEnabled
            bounces={false}
            showsHorizontalScrollIndicator={false}
            scrollEnabled={!isZoomed}
            data={pages}
            extraData={[zoomResetCount, pageHeight]}
            onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
            onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
            renderItem={({ item: page }) => (
              <View style={{ width, height: pageHeight }}>
                <ZoomableView key={zoomResetCount} contentAspectRatio={page.aspectRatio} onZoomChange={setIsZoomed}>
                  {page.content}
                </ZoomableView>
              </View>
            )}
            style={{ flex: 1 }}
          />
          <View style={{ height: CAPTION_HEIGHT }}>
            <ScrollView key={pageIndex} contentContainerStyle={{ padding: 16 }}>
              <Text className="text-center">{pages[pageIndex]?.caption}</Text>
            </ScrollView>
          </View>
        </GestureHandlerRootView>
      </ThemeScope>
    </Overlay>
  );
}
