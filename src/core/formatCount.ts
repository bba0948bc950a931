/** `formatCount(1, "video")` is "1 video" and `formatCount(3, "video")` is "3 videos". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
