import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import VideoOff from "lucide-react-native/icons/video-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ComponentProps, ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { ApiError, hasErrorCode } from "../../../api/ApiError";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { EmptyState } from "../../../components/EmptyState";
import { goBack } from "../../../components/goBack";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { PlayerHeader } from "./PlayerHeader";

const TRANSPORT_BUTTON_SIZES = [44, 52, 64, 52, 44];

type PlayerMessageProps = ComponentProps<typeof EmptyState> & { headerTitle?: string };

function PlayerMessage({ headerTitle, ...emptyState }: PlayerMessageProps): ReactElement {
  return (
    <>
      <PlayerHeader title={headerTitle} />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState {...emptyState} />
      </ScrollView>
    </>
  );
}

export function PlayerSkeleton(): ReactElement {
  return (
    <>
      <PlayerHeader />
      <View className="flex-1 justify-center overflow-hidden">
        <Skeleton>
          <View className="aspect-video w-full bg-surface" />
        </Skeleton>
      </View>
      <View aria-hidden className="gap-5 p-4 opacity-60">
        <SkeletonBlock className="h-8 w-32" />
        <SkeletonBlock className="h-1.5" />
        <View className="flex-row items-center justify-between">
          {TRANSPORT_BUTTON_SIZES.map((size, index) => (
            <View key={index} className="rounded-full bg-border" style={{ width: size, height: size }} />
          ))}
        </View>
        <SkeletonBlock className="h-11" />
      </View>
    </>
  );
}

export function UnavailableVideo(): ReactElement {
  return (
    <PlayerMessage
      icon={VideoOff}
      title="This video is no longer available"
      message="The coaches may have withdrawn or replaced it."
      action={{ label: "Go back", onPress: goBack }}
    />
  );
}

interface PlayerErrorProps {
  title?: string;
  error: unknown;
  isLocalFile?: boolean;
  onRetry: () => void;
}

function describeError(error: unknown, isLocalFile: boolean): string {
  if (error instanceof ApiError) return getErrorMessage(error);
  return isLocalFile
    ? "If Retry doesn't help, delete it in Downloads and download it again."
    : "It stopped loading. Check your signal and try again.";
}

export function PlayerError({ title, error, isLocalFile = false, onRetry }: PlayerErrorProps): ReactElement {
  const action = { label: "Retry", icon: RotateCw, onPress: onRetry };
  if (hasErrorCode(error, "unreachable")) {
    return (
      <PlayerMessage
        headerTitle={title}
        icon={WifiOff}
        title="You're offline"
        message="This video isn't on your phone. It will load when your signal is back."
        action={action}
      />
    );
  }
  return (
    <PlayerMessage
      headerTitle={title}
      icon={TriangleAlert}
      title="Couldn't play this video"
      message={describeError(error, isLocalFile)}
      action={action}
    />
  );
}
