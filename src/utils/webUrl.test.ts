import { getHostname, webUrlSchema } from './webUrl';

it.each([
  [' example.org/page ', 'https://example.org/page'],
  ['example.org:8443/page', 'https://example.org:8443/page'],
  ['example.org/@maths', 'https://example.org/@maths'],
  ['http://example.org', 'http://example.org'],
])('parses "%s" as %s', (text, expected) => {
  expect(webUrlSchema.parse(text)).toBe(expected);
});

it.each([
  '',
  'fractions',
  'see example.org',
  'mailto:a@example.org',
  'ftp://example.org',
])('rejects "%s"', text => {
  expect(webUrlSchema.safeParse(text).success).toBe(false);
});

it.each([
  'https://example.org',
  'https://example.org:8443/page',
  'https://example.org/@maths',
  'https://user@example.org/',
])('finds the hostname of %s', url => {
  expect(getHostname(url)).toBe('example.org');
});
