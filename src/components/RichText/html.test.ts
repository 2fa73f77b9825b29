import { splitIntoSections } from './html';

it('starts a section at each heading', () => {
  expect(splitIntoSections('<h2>A</h2><p>a</p><h2>B</h2><p>b</p>')).toEqual([
    '<h2>A</h2><p>a</p>',
    '<h2>B</h2><p>b</p>',
  ]);
});

it('keeps a heading inside its list item', () => {
  expect(splitIntoSections('<ul><li><h3>A</h3></li></ul>')).toHaveLength(1);
});

it("removes the editor's html element", () => {
  expect(splitIntoSections('<html><p>a</p>\n<h2>B</h2></html>')).toEqual([
    '<p>a</p>',
    '<h2>B</h2>',
  ]);
});
