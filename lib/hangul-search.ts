const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FIRST_SYLLABLE_CODE = 0xac00;
const SYLLABLES_PER_INITIAL = 588;

/** Korean keyboards merge some pairs of consonants that are typed in a row. */
const CONSONANT_CLUSTERS: Record<string, string> = {
  ㄳ: 'ㄱㅅ',
  ㄵ: 'ㄴㅈ',
  ㄶ: 'ㄴㅎ',
  ㄺ: 'ㄹㄱ',
  ㄻ: 'ㄹㅁ',
  ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ',
  ㄾ: 'ㄹㅌ',
  ㄿ: 'ㄹㅍ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};

function toGlobToken(character: string): string {
  const initialIndex = INITIAL_CONSONANTS.indexOf(character);
  if (initialIndex === -1) return '*?['.includes(character) ? `[${character}]` : character;

  const firstCode = FIRST_SYLLABLE_CODE + initialIndex * SYLLABLES_PER_INITIAL;
  const lastCode = firstCode + SYLLABLES_PER_INITIAL - 1;
  return `[${character}${String.fromCharCode(firstCode)}-${String.fromCharCode(lastCode)}]`;
}

/**
 * Builds an SQLite GLOB pattern that finds `searchText`, without its spaces, anywhere in a string.
 * A lone consonant matches every syllable that starts with it, so ㄱㅊ finds 김치가게.
 */
export function buildSearchPattern(searchText: string): string {
  const characters = [...searchText.normalize('NFC').replace(/\s/g, '')].flatMap((character) => [
    ...(CONSONANT_CLUSTERS[character] ?? character),
  ]);
  return `*${characters.map(toGlobToken).join('')}*`;
}
