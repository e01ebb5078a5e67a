import * as z from 'zod';

import { CODE_DIGITS, LONGEST, SHORTEST } from '../limits';
import { countCharacters } from '../text/characters';
import { isEmailAddress, tidyEmailAddress } from '../text/email';
import { idSchema, storableSchema } from './fields';

const NOT_AN_ADDRESS = 'Enter an email address, such as name@example.org.';

export const emailSchema = z
  .string(NOT_AN_ADDRESS)
  .overwrite(tidyEmailAddress)
  .max(LONGEST.email, { error: NOT_AN_ADDRESS, abort: true })
  .refine(isEmailAddress, NOT_AN_ADDRESS);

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

const NOT_A_CODE = `Enter the ${CODE_DIGITS}-digit code from the email.`;

/** A pasted code may bring spaces, dashes, invisible marks or full-width digits. */
const codeSchema = z
  .string(NOT_A_CODE)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), NOT_A_CODE);

export const codeEntrySchema = z.object({ code: codeSchema });

export const addressProofSchema = z.object({ confirmed: z.boolean() });

const linkPurposeSchema = z.enum(['sign_in', 'new_password']);

export const emailLinkRequestSchema = z.object({
  email: emailSchema,
  purpose: linkPurposeSchema.default('sign_in'),
});

/** Not a union, whose errors would name no field. */
export const emailLinkProofSchema = z
  .object({ token: storableSchema.trim().min(1).max(200), email: emailSchema, code: codeSchema })
  .partial()
  .transform(({ token, email, code }, context): LinkProof => {
    if (token) return { token };
    if (email && code) return { email, code };
    const missing = (email && 'code') ?? (code && 'email') ?? 'token';
    const message = "Send the link's token, or an address and its code.";
    context.addIssue({ code: 'custom', path: [missing], message });
    return z.NEVER;
  });

export const passwordChangeSchema = z.object({ password: newPasswordSchema });

export const userSchema = z
  .object({ id: idSchema, email: z.string(), role: z.enum(['reader', 'editor']) })
  .meta({ id: 'User' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const linkSessionSchema = sessionSchema.extend({
  purpose: linkPurposeSchema,
  /** True when this first proof of the address ended a password that was set before it. */
  passwordCancelled: z.boolean(),
});

export type Credentials = z.infer<typeof signInSchema>;
export type LinkPurpose = z.infer<typeof linkPurposeSchema>;
export type LinkRequest = z.infer<typeof emailLinkRequestSchema>;
export type LinkProof = { token: string } | { email: string; code: string };
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type LinkSession = z.infer<typeof linkSessionSchema>;
