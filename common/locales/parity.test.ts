import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ERROR_CODES } from '../api/errors';
import errors from './en/errors.json';
import { LANGUAGES } from './languages';

const FILES = readdirSync(path.join(__dirname, 'en')).filter((file) => file.endsWith('.json'));

/** A file's keys, with each text reduced to its placeholders. */
const shapeOf = (language, file) =>
  JSON.parse(readFileSync(path.join(__dirname, language, file), 'utf8'), (_key, value) =>
    value && typeof value === 'string' ? [...(value.match(/{{\w+}}/g) ?? [])].sort() : value
  );

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test.each(FILES)('%s has the English keys and placeholders', (file) => {
    expect(shapeOf(language, file)).toEqual(shapeOf('en', file));
  });
});

test('every error code has its wording', () => {
  expect(Object.keys(errors)).toEqual(ERROR_CODES);
});
