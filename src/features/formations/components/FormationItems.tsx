import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { SectionHeader } from "../../../components/SectionHeader";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { ItemRow } from "../../library/components/ItemRow";
import { getFormationTitle } from "../core/getFormationTitle";
import { listFormationItems } from "../core/listFormationItems";

/** Where to go from a formation: a question to the coaches, its videos and every library item tagged with it. */
export function FormationItems({ formation }: { formation: Formation }): ReactElement {
  const { items } = useCatalogue();
  const taggedItems = useMemo(() => listFormationItems(formation, items), [formation, items]);
  const { discipline, code } = formation;
  const title = getFormationTitle(formation);
  return (
    <>
      <RowGroup>
        {taggedItems.some(({ type }) => type === "video") && (
          <ListRow
            icon={Download}
            title="Download its videos"
            onPress={() => router.push({ pathname: "/videos", params: { discipline, codes: code, title } })}
          />
        )}
        <ListRow
          icon={MessageCircle}
          title="Ask about this"
          onPress={() => router.push({ pathname: "/ask/new", params: { discipline, formationCode: code } })}
        />
      </RowGroup>
      {taggedItems.length > 0 && (
        <View className="mt-2 gap-1.5">
          <SectionHeader title="In the library" />
          <View>
            {taggedItems.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </View>
        </View>
      )}
    </>
  );
}
