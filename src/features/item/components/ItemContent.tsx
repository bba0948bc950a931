import type { ReactElement } from "react";
import type { ContentItem } from "../../../api/types";
import { Screen } from "../../../components/Screen";
import { getTypeLabel } from "../../library/core/itemLabels";
import { ArticleBody } from "./article/ArticleBody";
import { ExitChart } from "./ExitChart";
import { ItemHeading } from "./ItemHeading";
import { PictureGallery } from "./PictureGallery";
import { ContinuityPlan } from "./plan/ContinuityPlan";
import { RelatedItems } from "./RelatedItems";
import { UnsyncedItem } from "./UnsyncedItem";
import { VideoDetails } from "./video/VideoDetails";

/** The screen of an item that the user may open. */
export function ItemContent({ item }: { item: ContentItem }): ReactElement {
  const title = getTypeLabel(item);
  const heading = <ItemHeading item={item} />;

  if (item.type === "video") {
    return (
      <Screen title={title}>
        <VideoDetails item={item} />
        <RelatedItems item={item} />
      </Screen>
    );
  }
  if (item.body !== null) {
    return (
      <Screen title={title}>
        {heading}
        <ArticleBody markdown={item.body} />
        <RelatedItems item={item} />
      </Screen>
    );
  }
  if (item.continuityPlan) {
    return (
      <Screen title={title}>
        {heading}
        <ContinuityPlan plan={item.continuityPlan} discipline={item.discipline} />
        <RelatedItems item={item} />
      </Screen>
    );
  }
  if (item.pictures) {
    return (
      <Screen title={title} isScrollable={false}>
        <PictureGallery pictures={item.pictures} header={heading} />
      </Screen>
    );
  }
  if (item.chart) {
    // The title is in the header, because a heading could not scroll away from above the pinned columns.
    return (
      <Screen title={item.title} isScrollable={false}>
        <ExitChart chart={item.chart} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {heading}
      <UnsyncedItem />
    </Screen>
  );
}
