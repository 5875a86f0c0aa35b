import { MAX_DIGITS_AT_ONCE } from '../api/limits';
import { postDialSteps } from './postDial';

test('commas pause for two seconds and semicolons wait, in order', () => {
  expect(postDialSteps('20,,1;*9#')).toEqual([
    { type: 'digits', digits: '20' },
    { type: 'pause', ms: 2000 },
    { type: 'pause', ms: 2000 },
    { type: 'digits', digits: '1' },
    { type: 'wait' },
    { type: 'digits', digits: '*9#' },
  ]);
});

test('a number with nothing after it has no steps', () => {
  expect(postDialSteps(undefined)).toEqual([]);
});

test('a run of digits too long for one request is split', () => {
  const fullRequest = '1'.repeat(MAX_DIGITS_AT_ONCE);

  expect(postDialSteps(`${fullRequest}2`)).toEqual([
    { type: 'digits', digits: fullRequest },
    { type: 'digits', digits: '2' },
  ]);
});
