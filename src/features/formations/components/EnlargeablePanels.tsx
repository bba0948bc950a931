import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { BlockPanels } from "../../../components/formations/BlockPanels";
import { listFormationPanels } from "../../../components/formations/listFormationPanels";
import type { DiagramOptions } from "../../../core/formations/drawing/drawFormation";
import { FullScreenDiagram } from "../../item/components/FullScreenDiagram";
import { useContentWidth } from "../../item/hooks/useContentWidth";
import { PictureViewer } from "../../media/components/PictureViewer";

interface EnlargeablePanelsProps extends Omit<DiagramOptions, "panel" | "progress"> {
  formation: Formation;
  height?: number;
  captions: "name" | "code" | "none";
}

/** A formation's panels across the available width. Each one opens full screen. */
export function EnlargeablePanels({ height, captions, ...diagram }: EnlargeablePanelsProps): ReactElement {
  const [width, handleLayout] = useContentWidth();
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <View onLayout={handleLayout} className="overflow-hidden rounded-card">
      <BlockPanels {...diagram} width={width} height={height} captions={captions} onEnlargePanel={setOpenIndex} />
      {openIndex !== undefined && (
        <PictureViewer
          pages={listFormationPanels(diagram.formation).map(({ panel, name }) => ({
            caption: `${diagram.formation.code} · ${name}`,
            aspectRatio: 1,
            content: <FullScreenDiagram {...diagram} panel={panel} />,
          }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
