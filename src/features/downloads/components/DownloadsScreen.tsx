import { router } from "expo-router";
import Library from "lucide-react-native/icons/library";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { Sheet } from "../../../components/Sheet";
import { useUserService } from "../../../composition/UserScopeContext";
import { createDownloadQueue } from "../createDownloadQueue";
import { DownloadList } from "./DownloadList";
import { DownloadSettingsRows } from "./DownloadSettingsRows";
import { DownloadsSkeleton } from "./DownloadsSkeleton";
import { QueueWakeLock } from "./QueueWakeLock";
import { UnreadableDownloads } from "./UnreadableDownloads";

export function DownloadsScreen(): ReactElement {
  const { status, value: downloads, error } = useStore(useUserService(createDownloadQueue).store);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);

  function renderContent(): ReactElement {
    if (status === "loading") return <DownloadsSkeleton />;
    if (status === "error") return <UnreadableDownloads error={error} />;
    if (downloads.length > 0) return <DownloadList downloads={downloads} />;
    return (
      <EmptyState
        title="Nothing saved for the dropzone yet"
        message="Download a video and it plays here, frame by frame, with no signal."
        action={{ label: "Browse videos", icon: Library, onPress: () => router.dismissTo("/library?type=video") }}
      />
    );
  }

  return (
    <Screen
      title="Downloads"
      isScrollable={downloads.length === 0}
      actions={
        <IconButton
          icon={Settings2}
          variant="filled"
          accessibilityLabel="Download settings"
          onPress={() => setAreSettingsOpen(true)}
        />
      }
    >
      <QueueWakeLock />
      {renderContent()}
      <Sheet title="Download settings" isOpen={areSettingsOpen} onClose={() => setAreSettingsOpen(false)}>
        <Card>
          <DownloadSettingsRows />
        </Card>
      </Sheet>
    </Screen>
  );
}
