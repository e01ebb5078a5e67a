import {
  emailLinkProofSchema,
  emailLinkRequestSchema,
  linkSessionSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@opinion-spectrum/contract/schemas';

import { mailLink, redeemCode, redeemLink } from '../auth/email-links';
import { signOut } from '../auth/sessions';
import { signIn, signUp } from '../auth/passwords';
import { clientAddress } from '../http/client-address';
import type { Services } from '../services';
import { bearerOf, type Endpoint } from '../http/endpoint';

export function authRoutes(endpoint: Endpoint, { accounts, config, storage }: Services): void {
  endpoint(
    {
      method: 'post',
      path: '/auth/sign-up',
      summary: 'Creates an account with a password',
      access: 'public',
      body: signUpSchema,
      answer: sessionSchema,
    },
    ({ c, body }) => signUp(accounts, body, clientAddress(c, config)),
  );

  endpoint(
    {
      method: 'post',
      path: '/auth/sign-in',
      summary: 'Signs in with a password',
      access: 'public',
      body: signInSchema,
      answer: sessionSchema,
    },
    ({ c, body }) => signIn(accounts, body, clientAddress(c, config)),
  );

  endpoint(
    {
      method: 'post',
      path: '/auth/email-link',
      summary: 'Mails a sign-in link and a code to any address',
      access: 'public',
      body: emailLinkRequestSchema,
      status: 202,
    },
    ({ c, body }) => mailLink(accounts, body, clientAddress(c, config)),
  );

  endpoint(
    {
      method: 'post',
      path: '/auth/email-link/verify',
      summary: "Signs in with a link's token or its code, and creates the account if it is new",
      access: 'public',
      body: emailLinkProofSchema,
      answer: linkSessionSchema,
    },
    async ({ c, body }) => {
      if ('token' in body) return redeemLink(accounts, body.token);
      const signedInAs = (await accounts.identify(bearerOf(c)))?.id;
      return redeemCode(accounts, body, { client: clientAddress(c, config), signedInAs });
    },
  );

  endpoint(
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'Ends this session and removes the push token',
      access: 'reader',
    },
    ({ caller }) => signOut(storage, caller),
  );
}
