/** The phrases that people type for an indexed word: a word of an OpenStreetMap category, or of a name. */
const PHRASES_BY_INDEXED_WORD = Object.entries({
  atm: ['cash machine', 'cashpoint'],
  cafe: ['coffee', 'coffee shop'],
  camp: ['campground', 'camping', 'campsite'],
  fuel: ['filling station', 'gas', 'gas station', 'petrol', 'petrol station'],
  hut: ['mountain hut'],
  parking: ['car park', 'parking lot'],
  peak: ['mountain', 'summit'],
  pharmacy: ['drugstore'],
  station: ['railway', 'train'],
  supermarket: ['groceries', 'grocery', 'grocery store'],
  toilets: ['restroom', 'restrooms', 'toilet'],
  worship: ['church'],

  avenue: ['av', 'ave'],
  boulevard: ['bd', 'blvd'],
  mount: ['mt'],
  road: ['rd'],
  saint: ['st'],
  sainte: ['st', 'ste'],
  sankt: ['st'],
  st: ['saint', 'sankt'],
  street: ['st'],
});

/** Returns the indexed words that `words[index]` stands for, alone or together with an adjacent word. */
export function findSynonyms(words: string[], index: number): string[] {
  const [previousWord, word, nextWord] = [words[index - 1], words[index], words[index + 1]];
  const typedPhrases = [word, `${previousWord} ${word}`, `${word} ${nextWord}`];
  return PHRASES_BY_INDEXED_WORD.flatMap(([indexedWord, phrases]) =>
    phrases.some((phrase) => typedPhrases.includes(phrase)) ? indexedWord : [],
  );
}
