import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import Film from "lucide-react-native/icons/film";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import type { DrawPdfShare } from "../../../draw-export/hooks/useShareDrawPdf";
import type { Draw } from "../../core/Draw";
import { createDrawHref } from "../../drawRoutes";

export function DrawFooter({ draw, pdfShare }: { draw: Draw; pdfShare: DrawPdfShare }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Export PDF"
        icon={FileDown}
        className="shrink grow"
        isLoading={pdfShare.isSharing}
        onPress={() => pdfShare.sharePdf()}
      />
      <Button
        label="Get videos"
        icon={Film}
        variant="secondary"
        className="shrink grow"
        onPress={() => router.push(createDrawHref("/videos", draw))}
      />
    </View>
  );
}
