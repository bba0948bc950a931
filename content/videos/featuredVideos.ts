/** A few of each section, in both disciplines. */
export const FREE_VIDEO_IDS = [
  "4way-block-6",
  "4way-block-6-vertical",
  "4way-block-6-point",
  "4way-block-7",
  "4way-random-b",
  "4way-random-j",
  "4way-random-m",
  "4way-dive-rookie-1",
  "4way-dive-beginner-1",
  "4way-dive-open-1",
  "8way-block-6",
  "8way-block-10",
  "8way-random-b",
  "8way-random-p",
  "8way-dive-intermediate-1",
  "8way-dive-open-1",
];

/** What `--sample` and the development server render: the free videos and some locked ones. */
export const SAMPLE_VIDEO_IDS = [...FREE_VIDEO_IDS, "4way-block-2", "4way-block-21", "4way-random-h", "8way-block-11"];
