import type { LibraryEntry } from "./createLibraryIndex";

const RANDOM_CODE = /^[a-hj-q]$/;
const BLOCK_CODE = /^([1-9]|1\d|2[0-2])$/;

type Matcher = (entry: LibraryEntry) => boolean;

function createWordMatcher(word: string, isOnlyWord: boolean): Matcher {
  const isBlockCode = BLOCK_CODE.test(word);
  if (!isBlockCode && !RANDOM_CODE.test(word)) return ({ searchText }) => searchText.includes(word);

  const code = word.toUpperCase();
  const wholeWord = ` ${word} `;
  return ({ item: { formationCodes }, searchText }) => {
    if (formationCodes.includes(code)) return true;
    // Alone, "1" is not the 1 of "Dive 1: H-J-P", and "A" is not the word "a". It still finds an untagged "Block 1".
    const canMatchText = !isOnlyWord || (isBlockCode && formationCodes.length === 0);
    return canMatchText && searchText.includes(wholeWord);
  };
}

/** Every word of `normalizedQuery` must match. A formation code matches that code; any other word, part of the text. */
export function createQueryMatcher(normalizedQuery: string): Matcher {
  const words = normalizedQuery.split(" ");
  const matchers = [...new Set(words)].map((word) => createWordMatcher(word, words.length === 1));
  // "stairstep d" is a name half typed, although D is also a code.
  const canBeUnfinished = words.length > 1 && RANDOM_CODE.test(words.at(-1) ?? "");

  return (entry) => {
    for (const isMatch of matchers) {
      if (!isMatch(entry)) return canBeUnfinished && entry.searchText.includes(normalizedQuery);
    }
    return true;
  };
}
