import type answer from '@farline/common/locales/en/answer.json';
import type call from '@farline/common/locales/en/call.json';
import type errors from '@farline/common/locales/en/errors.json';
import type signIn from '@farline/common/locales/en/signIn.json';

export interface AnswerWords {
  answer: typeof answer;
  call: typeof call;
  errors: typeof errors;
  signIn: typeof signIn;
}
