import type { LucideIcon } from "lucide-react-native";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import FileText from "lucide-react-native/icons/file-text";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Images from "lucide-react-native/icons/images";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import type { ItemType } from "../core/itemLabels";

export const ICON_BY_TYPE: Record<ItemType, LucideIcon> = {
  video: Clapperboard,
  article: FileText,
  pictures: Images,
  continuity_plan: ListOrdered,
  chart: Grid3x3,
};
