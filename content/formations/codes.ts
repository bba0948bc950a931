export const RANDOM_CODES = [..."ABCDEFGHJKLMNOPQ"];
export const BLOCK_CODES = Array.from({ length: 22 }, (_, index) => String(index + 1));
