import * as z from 'zod';

import { LONGEST, SHORTEST } from '../limits';
import { countCharacters } from '../rules';
import { idSchema, storableSchema } from './fields';

const NOT_AN_ADDRESS = 'Enter an email address, such as name@example.org.';

export const emailSchema = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(LONGEST.email, { error: NOT_AN_ADDRESS, abort: true })
  .pipe(z.email(NOT_AN_ADDRESS));

const passwordSchema = storableSchema.max(LONGEST.password, {
  error: `Use at most ${LONGEST.password} characters.`,
  abort: true,
});

const newPasswordSchema = passwordSchema.refine(
  (password) => countCharacters(password) >= SHORTEST.password,
  `Use at least ${SHORTEST.password} characters.`,
);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export const emailLinkRequestSchema = z.object({ email: emailSchema });
export const emailLinkProofSchema = z.object({ token: storableSchema.trim().min(1).max(200) });
export const passwordChangeSchema = z.object({ password: newPasswordSchema });

export const userSchema = z
  .object({ id: idSchema, email: z.string(), role: z.enum(['reader', 'editor']) })
  .meta({ id: 'User' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const linkSessionSchema = sessionSchema.extend({
  /** True when this first proof of the address ended a password that was set before it. */
  passwordCancelled: z.boolean(),
});

export type Credentials = z.infer<typeof signInSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type LinkSession = z.infer<typeof linkSessionSchema>;
