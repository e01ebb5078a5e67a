import * as z from 'zod';

/** A path in the request, such as `opinions.2.position`, to a message for a person. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The first message for each path. */
export function fieldErrors(error: z.ZodError): FieldErrors {
  const entries = error.issues.map((issue) => [issue.path.join('.') || 'body', issue.message]);
  return Object.fromEntries([...entries].reverse());
}
