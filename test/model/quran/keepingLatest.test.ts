import {keepingLatest} from '../../../src/model/quran/keepingLatest';

it('makes a result again only once later ones have pushed it out', () => {
  const made: number[] = [];
  const doubled = keepingLatest(2, id => {
    made.push(id);
    return 2 * id;
  });
  expect([0, 1, 0, 2, 1, 0].map(doubled)).toEqual([0, 2, 0, 4, 2, 0]);
  expect(made).toEqual([0, 1, 2, 0]);
});
