import clips from "../../server/dev/clips/clips.json";
import { loadTestPool } from "../testing/loadTestPool";
import { listVideos, selectVideos } from "./listVideos";

test.each(clips)("the committed clip $id is described as the library describes it", async (clip) => {
  const [video] = selectVideos(listVideos(await loadTestPool()), [clip.id]);
  expect(clip).toMatchObject(video!.item);
});
