import { fitDimensions, isTooElongated } from './quality';

test.each([
  [4000, 3000, 1280, 960, false],
  [640, 480, 640, 480, false],
  [1080, 2400, 576, 1280, false],
  [12_000, 2000, 1280, 213, true],
  [1080, 10_000, 138, 1280, true],
  [9000, 1, 1280, 1, true],
])('%i × %i becomes %i × %i', (width, height, expectedWidth, expectedHeight, isElongated) => {
  expect(fitDimensions({ width, height }, 1280)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
  expect(isTooElongated({ width, height })).toBe(isElongated);
});
