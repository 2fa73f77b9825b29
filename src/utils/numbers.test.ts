import { isNumber } from './numbers';

it.each([
  '.5',
  '+2',
  '−7',
  '2,5',
  '0,500',
  '1,500.25',
  '12,34,567',
  '1e3',
  '१२.५',
  '0',
])('reads %s as a number', text => {
  expect(isNumber(text)).toBe(true);
});

it.each(['', '-', '12 m', '1/2', '1,2,3', '2²', 'Infinity'])(
  'does not read "%s" as a number',
  text => {
    expect(isNumber(text)).toBe(false);
  },
);
