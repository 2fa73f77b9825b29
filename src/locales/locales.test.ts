import { en } from './en';
import { hi } from './hi';

/** Lists each key with the placeholders of its text, such as `home.greeting {{name}}`. */
function listSignatures(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key, ...new Set(value.match(/{{.+?}}/g)?.sort())].join(' ')
      : listSignatures(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in English and Hindi', () => {
  expect(listSignatures(hi).sort()).toEqual(listSignatures(en).sort());
});
