import {brokenFloors} from '../../scripts/floors/floors';

const floors = {follow: {green: 98, lag: 0.2}};
const figures = (green: number | null, lag: number) => [
  {suite: 'follow', name: 'green', value: green, sign: '≥' as const},
  {suite: 'follow', name: 'lag', value: lag, sign: '≤' as const},
];

it('passes figures at or beyond their floors', () => {
  expect(brokenFloors(figures(98, 0.1), floors)).toEqual([]);
});

it('names each figure on the wrong side of its floor', () => {
  expect(brokenFloors(figures(97, 0.3), floors)).toEqual([
    'follow, green: 97.00, but must be ≥ 98',
    'follow, lag: 0.30, but must be ≤ 0.2',
  ]);
});

it('fails a figure that was not measured', () => {
  expect(brokenFloors(figures(null, 0.1), floors)).toEqual([
    'follow, green: not measured',
  ]);
  expect(brokenFloors([], floors)).toHaveLength(2);
});
