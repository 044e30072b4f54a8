import { countStrengths, listWeakPages } from './strengths';
import { buildMemorizedPages } from '../../../test/factories/buildMemorizedPages';

test('counts every strength, including an absent one', () => {
  expect(countStrengths(['weak', 'new', 'weak'])).toEqual({ strong: 0, okay: 0, weak: 2, new: 1 });
});

test('lists weak pages from the least recently revised', () => {
  const pages = [
    ...buildMemorizedPages([582, 583], { strength: 'weak', lastRevisedDate: '2027-03-05' }),
    ...buildMemorizedPages([584], { strength: 'okay', lastRevisedDate: '2027-03-01' }),
    ...buildMemorizedPages([585], { strength: 'weak', lastRevisedDate: '2027-03-02' }),
  ];

  expect(listWeakPages(pages).map(({ page }) => page)).toEqual([585, 582, 583]);
});
