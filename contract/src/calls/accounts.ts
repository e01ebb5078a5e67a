import {
  accountExportSchema,
  addressProofSchema,
  codeEntrySchema,
  emailLinkProofSchema,
  emailLinkRequestSchema,
  linkSessionSchema,
  passwordChangeSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '../schemas';
import type { Calls } from './call';

export const accountCalls = {
  'POST /auth/sign-up': {
    summary: 'Creates an account with a password',
    access: 'public',
    body: signUpSchema,
    answer: sessionSchema,
  },
  'POST /auth/sign-in': {
    summary: 'Signs in with a password',
    access: 'public',
    body: signInSchema,
    answer: sessionSchema,
  },
  'POST /auth/email-link': {
    summary: 'Mails a sign-in link and a code to any address',
    access: 'public',
    body: emailLinkRequestSchema,
    status: 202,
  },
  'POST /auth/email-link/verify': {
    summary: "Signs in with a link's token or its code, and creates the account if it is new",
    access: 'optional',
    body: emailLinkProofSchema,
    answer: linkSessionSchema,
  },
  'POST /auth/sign-out': {
    summary: 'Ends this session and removes the push token',
    access: 'reader',
  },
  'GET /me': {
    summary: 'The signed-in user',
    access: 'reader',
    answer: userSchema,
  },
  'PUT /me/password': {
    summary: "Sets a password soon after a link sign-in, and ends the account's other sessions",
    access: 'reader',
    body: passwordChangeSchema,
  },
  'POST /me/confirm-email': {
    summary: 'Mails a code unless the address is proven already, or proves it with that code',
    access: 'reader',
    body: codeEntrySchema.partial(),
    answer: addressProofSchema,
  },
  'GET /me/export': {
    summary: 'Everything stored about this reader',
    access: 'reader',
    answer: accountExportSchema,
  },
  'DELETE /me': {
    summary: 'Erases the account and takes its reactions out of every tally',
    access: 'reader',
  },
} satisfies Calls;
