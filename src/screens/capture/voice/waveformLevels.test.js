import { resampleLevels } from './waveformLevels';

test('shrinking keeps the peak of each interval', () => {
  expect(resampleLevels([1, 9, 2, 3, 4, 5], 2)).toEqual([9, 5]);
});

test('stretching repeats each level', () => {
  expect(resampleLevels([1, 9], 4)).toEqual([1, 1, 9, 9]);
});

test('no levels give silence', () => {
  expect(resampleLevels([], 3)).toEqual([0, 0, 0]);
});
