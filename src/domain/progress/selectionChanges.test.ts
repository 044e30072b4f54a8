import fc from 'fast-check';

import { applySelectionChanges, diffSelections } from './selectionChanges';

test('a page whose surahs differ is modified, not added or removed', () => {
  expect(diffSelections(new Map([[293, [18]]]), new Map([[293, [17, 18]]]))).toEqual({
    added: [],
    removed: [],
    modified: [{ page: 293, surahNumbers: [17, 18] }],
  });
});

test('applying the differences to the initial selection gives the edited one', () => {
  const selections = fc
    .array(fc.tuple(fc.integer({ min: 1, max: 8 }), fc.subarray([1, 2, 3], { minLength: 1 })))
    .map((entries) => new Map(entries));

  fc.assert(
    fc.property(selections, selections, (initial, edited) => {
      expect(applySelectionChanges(initial, diffSelections(initial, edited))).toEqual(edited);
    }),
    { seed: 1 },
  );
});
