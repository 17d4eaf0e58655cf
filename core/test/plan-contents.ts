import fc from 'fast-check';

const CHECKPOINT_IDS = Array.from({ length: 8 }, (_, index) => `00000000-0000-4000-8000-00000000000${index}`);
const PHOTO_KEYS = Array.from({ length: 3 }, (_, index) => `11111111-0000-4000-8000-00000000000${index}`);

/** Values come from small sets, so that two generated plans overlap. */
export const planContentArbitrary = fc.record({
  title: fc.constantFrom('Ridge', 'Lake'),
  checkpoints: fc.uniqueArray(
    fc.record({
      id: fc.constantFrom(...CHECKPOINT_IDS),
      name: fc.constantFrom('Hut', 'Bridge'),
      lat: fc.constantFrom(47, 47.1),
      lon: fc.constantFrom(9, 9.1),
      notes: fc.constantFrom('', 'Bring water'),
      photoKeys: fc.shuffledSubarray(PHOTO_KEYS),
    }),
    { selector: ({ id }) => id, maxLength: CHECKPOINT_IDS.length },
  ),
});

/** Each item of `ids` is the ID and the name of one checkpoint. */
export function createContent(ids, fieldsById = {}) {
  const checkpoints = [...ids].map((id) => ({
    id,
    name: id,
    lat: 47,
    lon: 9,
    notes: '',
    photoKeys: [],
    ...fieldsById[id],
  }));
  return { title: 'Ridge', checkpoints };
}
