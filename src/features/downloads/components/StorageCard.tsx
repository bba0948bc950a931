import { keepPreviousData, useQuery } from "@tanstack/react-query";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useUserScope } from "../../../composition/UserScopeContext";
import { formatBytes } from "../../../core/formatBytes";
import { formatCount } from "../../../core/formatCount";
import { useDownloadSummary } from "../hooks/useDownloadSummary";

export function StorageCard(): ReactElement {
  const { fileStore } = useUserScope();
  const { count, bytes, queuedCount } = useDownloadSummary();
  const { data: freeBytes } = useQuery({
    queryKey: ["freeBytes", bytes],
    queryFn: () => fileStore.getFreeBytes(),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const facts = [
    count > 0 && formatCount(count, "video"),
    queuedCount > 0 && `${queuedCount} to go`,
    typeof freeBytes === "number" && `${formatBytes(freeBytes)} free`,
  ];
  return (
    <Card accessible className="flex-row items-center gap-3 p-3.5">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-soft">
        <Icon icon={HardDriveDownload} size={22} color="accent" />
      </View>
      <View className="flex-1">
        <Text variant="heading" isTabular>
          {count > 0 ? `${formatBytes(bytes)} used` : "Nothing saved yet"}
        </Text>
        <Text variant="caption" color="secondary" isTabular>
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Card>
  );
}
