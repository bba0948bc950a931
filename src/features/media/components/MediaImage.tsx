import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Touchable } from "../../../components/Touchable";
import { useTheme } from "../../../theme/ThemeScope";
import { useMediaImage } from "../hooks/useMediaImage";
import { ImageUnavailable } from "./ImageUnavailable";

export interface MediaImageProps {
  mediaKey: string;
  accessibilityLabel: string;
  /** Called with the picture's width over its height. */
  onLoad?: (aspectRatio: number) => void;
  onPress?: () => void;
}

/** Fits a picture inside its parent, which must have a size. A picture that has been seen opens offline. */
export function MediaImage(props: MediaImageProps): ReactElement {
  return <MediaImageLoader key={props.mediaKey} {...props} />;
}

function MediaImageLoader({ mediaKey, accessibilityLabel, onLoad, onPress }: MediaImageProps): ReactElement {
  const { colors } = useTheme();
  const { source, hasFailed, reportLoadError, retry } = useMediaImage(mediaKey);
  const [isLoaded, setIsLoaded] = useState(false);
  if (hasFailed) return <ImageUnavailable onRetry={retry} />;

  const content = (
    <View className="flex-1 items-center justify-center">
      {!(isLoaded && source) && <ActivityIndicator aria-label="Loading picture" color={colors.secondary} />}
      {source && (
        <Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={source}
          cachePolicy={source.cacheKey ? "memory-disk" : "memory"}
          contentFit="contain"
          // A picture decoded at the view's size would blur when zoomed.
          allowDownscaling={onPress !== undefined}
          onLoad={({ source: { width, height } }) => {
            setIsLoaded(true);
            onLoad?.(width / height);
          }}
          onError={reportLoadError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable accessibilityLabel={`Enlarge: ${accessibilityLabel}`} onPress={onPress} className="flex-1">
      {content}
    </Touchable>
  );
}
