/** Letters that Unicode does not decompose into a base letter and an accent. */
const FOLDED_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

/**
 * Splits `text` into lower-case words without accents, for the index and for queries alike. Words hold only letters,
 * marks and digits, so they need no escaping in a `tsvector`, a `tsquery` or a LIKE pattern. PostgreSQL's own
 * `lower` and text parser depend on the database's locale.
 */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => FOLDED_LETTERS[letter]!)
    // Han text has no spaces, so each character is a word.
    .replace(/\p{Script=Han}/gu, ' $& ');
  return foldedText.match(/[\p{L}\p{M}\p{N}]{1,60}/gu) ?? [];
}
