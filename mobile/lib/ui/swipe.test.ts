import { pagesTurned, rubberBand } from './swipe';

const WIDTH = 400;
const slow = { velocity: 0, durationMs: 900, restMs: 0 };

describe.each([1, -1])('a swipe in direction %i', (direction) => {
  it.each([
    ['a slow drag past half', { ...slow, distance: 201 }, 1],
    ['a slow drag short of half', { ...slow, distance: 199 }, 0],
    ['a drag over three pages', { ...slow, distance: 1200, velocity: 9000 }, 1],
    ['a long drag that slips back as it lifts', { ...slow, distance: 328, velocity: -400 }, 1],
    ['a slow start that ends in a flick', { ...slow, distance: 60, velocity: 800 }, 1],
    ['a flick that reports no velocity', { ...slow, distance: 40, durationMs: 60 }, 1],
    ['a quick pull, held, then let go', { ...slow, distance: 120, velocity: 800, restMs: 500 }, 0],
    ['a pull that is thrown back', { ...slow, distance: 60, velocity: -800, durationMs: 200 }, 0],
    ['a shaky tap', { ...slow, distance: 14, velocity: 800, durationMs: 40 }, 0],
  ])('%s', (_name, swipe, pages) => {
    const aimed = {
      ...swipe,
      distance: swipe.distance * direction,
      velocity: swipe.velocity * direction,
    };
    expect(pagesTurned(aimed, WIDTH)).toBeCloseTo(pages * direction);
  });
});

it('gives a little past an end, and never enough to reach another page', () => {
  expect(rubberBand(1.5, 0, 3)).toBe(1.5);
  expect(rubberBand(-0.4, 0, 3)).toBeCloseTo(-0.1);
  expect(rubberBand(300, 0, 3)).toBeLessThan(3.2);
});
