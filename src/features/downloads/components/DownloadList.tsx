import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { List } from "../../../components/List";
import type { Download } from "../core/Download";
import { listDownloadRows, type DownloadListRow } from "../core/listDownloadRows";
import { DeleteDownloadsDialog } from "./DeleteDownloadsDialog";
import { DownloadGroupHeading } from "./DownloadGroupHeading";
import { DownloadNotices } from "./DownloadNotices";
import { DownloadRow } from "./DownloadRow";
import { StorageCard } from "./StorageCard";

const getRowKey = (row: DownloadListRow): string => ("group" in row ? row.group : row.localPath);
const getRowType = (row: DownloadListRow): string => ("group" in row ? "heading" : "download");

export function DownloadList({ downloads }: { downloads: readonly Download[] }): ReactElement {
  const rows = useMemo(() => listDownloadRows(downloads), [downloads]);
  const [downloadsToDelete, setDownloadsToDelete] = useState<Download[]>([]);
  return (
    <>
      <List
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item: row }) =>
          "group" in row ? (
            <DownloadGroupHeading {...row} onDelete={setDownloadsToDelete} />
          ) : (
            <DownloadRow download={row} onDelete={setDownloadsToDelete} />
          )
        }
        ListHeaderComponent={
          <View className="gap-2">
            <StorageCard />
            <DownloadNotices downloads={downloads} />
          </View>
        }
        contentContainerStyle={{ padding: 16 }}
      />
      <DeleteDownloadsDialog downloads={downloadsToDelete} onClose={() => setDownloadsToDelete([])} />
    </>
  );
}
