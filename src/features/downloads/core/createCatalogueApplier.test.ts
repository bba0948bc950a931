import { randomUUID } from "node:crypto";
import { createTestVideo } from "../../../testing/createTestItem";
import { createCatalogueApplier } from "./createCatalogueApplier";
import { addDownloads } from "./downloadList";

const VIDEO = createTestVideo();
const RENAMED_ITEMS = [{ ...VIDEO, title: "Renamed" }];
const DOWNLOADS = addDownloads([], [VIDEO], { quality: "standard", createUuid: randomUUID });

it("applies a changed catalogue to the same downloads", () => {
  const applyCatalogue = createCatalogueApplier();
  const downloads = applyCatalogue(DOWNLOADS, [VIDEO]);
  expect(applyCatalogue(downloads, RENAMED_ITEMS)).toMatchObject([{ video: { title: "Renamed" } }]);
});

it("applies the same catalogue again when the first result was not stored", () => {
  const applyCatalogue = createCatalogueApplier();
  applyCatalogue(DOWNLOADS, RENAMED_ITEMS);
  expect(applyCatalogue(DOWNLOADS, RENAMED_ITEMS)).toMatchObject([{ video: { title: "Renamed" } }]);
});
