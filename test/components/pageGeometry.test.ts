import fc from 'fast-check';
import {
  boxesOfWord,
  fitPage,
  INK_HEIGHT,
  wordAt,
} from '../../src/components/MushafPage/geometry';
import {getPageOutline} from '../../src/model/quran';

test('in any room, every word is inside the page, clear of the next line, and found by a tap', () => {
  const room = fc.record({
    width: fc.integer({min: 280, max: 1100}),
    height: fc.integer({min: 300, max: 1400}),
  });
  fc.assert(
    fc.property(fc.integer({min: 1, max: 604}), room, (page, size) => {
      const geometry = fitPage(page, size);
      const {rows, em} = geometry;
      expect(geometry.height).toBeLessThanOrEqual(size.height);
      rows
        .slice(1)
        .forEach((row, index) =>
          expect(row.y - rows[index].y).toBeGreaterThan(INK_HEIGHT * em - 1e-6),
        );

      const {firstWord, wordCount} = getPageOutline(page);
      const misplaced = Array.from(
        {length: wordCount},
        (_, index) => firstWord + index,
      ).filter(word => {
        const [{left, top, width, height}] = boxesOfWord(geometry, word);
        const inside =
          left > 0 &&
          top > 0 &&
          left + width < geometry.width &&
          top + height < geometry.height;
        return (
          !inside ||
          wordAt(geometry, left + width / 2, top + height / 2) !== word
        );
      });
      expect(misplaced).toEqual([]);
    }),
    {
      seed: 15,
      numRuns: 60,
      examples: [
        [1, {width: 320, height: 400}],
        [2, {width: 800, height: 1100}],
      ],
    },
  );
});
