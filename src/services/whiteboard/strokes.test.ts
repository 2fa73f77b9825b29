import { createTextStroke } from './strokes';

it('replaces a lone surrogate in a text and keeps a whole emoji', () => {
  const style = { tool: 'text', color: '#000000', width: 40 } as const;

  const stroke = createTextStroke(style, { x: 0, y: 0 }, '😀\uD83D');

  expect(stroke.text).toBe('😀\uFFFD');
});
