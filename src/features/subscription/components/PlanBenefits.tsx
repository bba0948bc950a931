import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Download from "lucide-react-native/icons/download";
import StepForward from "lucide-react-native/icons/step-forward";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";

export function PlanBenefits(): ReactElement {
  const videoCount = useCatalogue().items.filter(({ type }) => type === "video").length;
  const benefits = [
    {
      icon: Clapperboard,
      title: videoCount > 1 ? `All ${videoCount} videos` : "Every video",
      detail: "Blocks, randoms and training dives",
    },
    { icon: StepForward, title: "Frame by frame", detail: "Slow down, step and loop any move" },
    { icon: Download, title: "Ready for the dropzone", detail: "Download a draw, watch with no signal" },
    { icon: CalendarPlus, title: "New releases", detail: "Whatever the coaches publish next" },
  ];

  return (
    <View className="gap-3">
      {benefits.map(({ icon, title, detail }) => (
        <View key={detail} className="flex-row items-center gap-3">
          <View className="size-9 items-center justify-center rounded-control bg-accent-soft">
            <Icon icon={icon} size={18} color="accent" />
          </View>
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
