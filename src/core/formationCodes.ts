/** Both disciplines use these codes. The randoms skip I, which reads as 1. */
export const RANDOM_CODES: readonly string[] = [..."ABCDEFGHJKLMNOPQ"];
export const BLOCK_CODES: readonly string[] = Array.from({ length: 22 }, (_, index) => String(index + 1));
