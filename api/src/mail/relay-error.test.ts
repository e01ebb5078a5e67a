import { expect, test } from 'vitest';

import { RelayError } from './relay-error';

test.for([
  ['550 5.1.1 The account does not exist', true],
  ['550-5.2.1 The account is disabled', true],
  ['550 Requested action not taken: mailbox unavailable', true],
  ['550 relay not permitted', false],
  ['550 5.1.8 Bad address', false],
  ['550 5.4.5 Too many today', false],
  ['552 Mailbox full', false],
] as const)('"%s" names a missing mailbox: %s', ([response, noMailbox]) => {
  const reply = { command: 'RCPT TO', response, responseCode: parseInt(response) };
  expect(new RelayError(Object.assign(new Error(), reply))).toMatchObject({ noMailbox });
});
