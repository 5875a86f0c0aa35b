import { displayName, email } from '@farline/common/api/fields';
import { z } from 'zod/v4';

const MIN_PASSWORD_LENGTH = 8;

const reset = z.object({ name: z.string(), email, password: z.string() });

/** One form serves all three, so that what was typed stays when the user switches. */
export const accountSchemas = {
  signIn: reset.extend({ password: z.string().min(1) }),
  signUp: reset.extend({ name: displayName, password: z.string().min(MIN_PASSWORD_LENGTH) }),
  reset,
};

export type AccountMode = keyof typeof accountSchemas;
export type AccountValues = z.output<typeof reset>;
