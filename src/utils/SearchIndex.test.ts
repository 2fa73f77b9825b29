import { SearchIndex } from './SearchIndex';

const index = new SearchIndex(
  [
    { name: 'Anaya Rao', details: ['Maths 8A'] },
    { name: 'José Núñez', details: ['Maths 8B', null] },
    { name: 'कबीर शाह', details: [] },
  ],
  fields => fields,
);

it.each([
  ['words in any order', 'rao ana', ['Anaya Rao']],
  ['a name without its accents', 'nunez', ['José Núñez']],
  ['a Devanagari name', 'कबीर', ['कबीर शाह']],
  ['a mistyped name', 'Annaya Roa', ['Anaya Rao']],
  ['a class code, and not a similar one', 'maths 8a', ['Anaya Rao']],
  ['nothing for an unrelated query', 'xylophone', []],
])('finds %s', (_description, query, expectedNames) => {
  expect(index.findItems(query).map(item => item.name)).toEqual(expectedNames);
});
