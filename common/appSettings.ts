import { z } from 'zod/v4';

const required = z.string().trim().min(1, 'Missing');

const appSettings = z.object({
  webOrigin: z
    .string()
    .trim()
    .regex(/^https:\/\/[^/\s]+\/?$/, 'Expected an address like https://call.example.com')
    .transform((address) => address.replace(/\/$/, '')),
  firebase: z.object({ projectId: required, apiKey: required }),
  googleClientIds: z.object({ android: required, ios: required }),
});

export type AppSettings = z.output<typeof appSettings>;

/** Fails with the name of every setting that is missing or wrong. */
export function checkSettings<Settings>(
  source: string,
  schema: z.ZodType<Settings>,
  values: unknown
): Settings {
  const result = schema.safeParse(values);
  if (!result.success) throw new Error(`Check ${source}:\n${z.prettifyError(result.error)}`);

  return result.data;
}

/** The operator's settings that the app, the pages and the functions share. */
export function readAppSettings(file: unknown): AppSettings {
  return checkSettings('app.settings.json', appSettings, file);
}
