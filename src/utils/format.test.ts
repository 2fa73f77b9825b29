import { formatPercent } from './format';

it.each([
  [0, '0%'],
  [33.3, '33%'],
  [66.7, '67%'],
  [100, '100%'],
])('formats %s as the whole percentage %s', (percent, expectedText) => {
  expect(formatPercent(percent)).toBe(expectedText);
});

it('does not round incomplete progress up to 100%', () => {
  expect(formatPercent(99.6)).toBe('99%');
});
