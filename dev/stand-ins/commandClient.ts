import { Refusal, type ErrorCode } from '@farline/common/api/errors';

/** A stand-in's commands by name. Each is served as a POST that takes and gives JSON. */
export type Commands = Record<string, (input: never) => unknown>;

type ReplyOf<Command extends Commands[string]> = Awaited<ReturnType<Command>>;

export interface CommandFailure {
  /** Set when the command was refused, and absent when it broke. */
  code?: ErrorCode;
  message: string;
}

/** Needs only `fetch`, so it runs on a phone, in a browser and under Node. */
export function commandsAt<Served extends Commands>(address: string) {
  return async <Name extends keyof Served & string>(
    name: Name,
    input: Parameters<Served[Name]>[0],
    signal?: AbortSignal
  ): Promise<ReplyOf<Served[Name]>> => {
    const response = await fetch(`${address}/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
      signal,
    });

    if (!response.ok) {
      const { code, message } = (await response.json()) as CommandFailure;

      throw code ? new Refusal(code, message) : new Error(message);
    }

    const { reply } = (await response.json()) as { reply: ReplyOf<Served[Name]> };

    return reply;
  };
}
