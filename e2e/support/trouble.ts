import { succeeded } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';

export const STUCK_MAIL = '1 email is stuck: the relay answered “451 The daily quota is used up”.';

/** Leaves one sign-in link that the relay will not take. */
export async function refuseMail(newsroom: Newsroom) {
  newsroom.mailbox.behaviour.beforeAccepting = async () => {
    throw Object.assign(new Error('The daily quota is used up'), { responseCode: 451 });
  };
  await succeeded(newsroom.guest.post('/auth/email-link', { email: 'reader@example.org' }));
  await newsroom.runJobs();
}
