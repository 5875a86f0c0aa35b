import { Refusal } from '@farline/common/api/errors';
import { Router, type ErrorRequestHandler } from 'express';
import { z } from 'zod/v4';

import type { CommandFailure, Commands } from './commandClient';

/** A command that checks its input. Callers get their types from the schema and the result. */
export function command<Schema extends z.ZodType, Reply>(
  schema: Schema,
  run: (input: z.output<Schema>) => Reply
) {
  return (input: z.input<Schema>): Reply => {
    const checked = schema.safeParse(input);
    if (!checked.success) throw new Refusal('invalid-input', z.prettifyError(checked.error));

    return run(checked.data);
  };
}

export function commandRoutes(commands: Commands): Router {
  const router = Router();

  for (const [name, run] of Object.entries(commands)) {
    router.post(`/${name}`, async (request, response) => {
      response.json({ reply: await run(request.body as never) });
    });
  }

  return router;
}

export const reportFailure: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) return next(error);

  const failure: CommandFailure =
    error instanceof Refusal
      ? { code: error.code, message: error.message }
      : { message: String(error) };

  response.status(failure.code ? 400 : 500).json(failure);
};
