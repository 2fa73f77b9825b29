import type { Tone } from './colors';

const CATEGORY_TONES: Tone[] = ['indigo', 'teal', 'coral', 'green', 'amber'];

const TONES_BY_SUBJECT = new Map<string, Tone>([
  ['maths', 'indigo'],
  ['science', 'green'],
  ['english', 'coral'],
  ['hindi', 'teal'],
  ['history', 'amber'],
]);

/** Returns the same tone for the same `text` on every device. */
export function getStableTone(text: string): Tone {
  const checksum = Array.from(text).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return CATEGORY_TONES[checksum % CATEGORY_TONES.length] ?? 'indigo';
}

export function getSubjectTone(subject: string): Tone {
  const key = subject.toLowerCase();
  return TONES_BY_SUBJECT.get(key) ?? getStableTone(key);
}
