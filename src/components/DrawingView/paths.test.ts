import { buildSmoothPath } from './paths';

it('builds curves to the midpoint of each segment, then to the last point', () => {
  const points = [
    { x: 10, y: 10 },
    { x: 20, y: 10 },
    { x: 20, y: 30 },
  ];

  expect(buildSmoothPath(points)).toBe('M100 100t50 0 50 100 0 100');
});
