import {
  DAILY_BACKUPS_KEPT,
  DAY_MS,
  LINK_MINUTES,
  MINUTE_MS,
  UNUSED_PICTURE_DAYS,
} from '@opinion-spectrum/contract';

import { LIFETIME_MS } from '../../lib/lifetimes';

const days = (what: keyof typeof LIFETIME_MS): string => `${LIFETIME_MS[what] / DAY_MS} days`;

/** Change this with the schema, `expiry.ts` and `eraseAccount`. */
export const DEFAULT_PRIVACY = [
  'This text says what the software behind this site stores. It is a starting point for the newsroom to review, and does not cover what its hosting and mail providers keep.',
  'You can read without an account. The server does not record what you read or search for, and there are no cookies, advertising or trackers. Its log holds the kind, time and outcome of each request, but no addresses, search terms or reactions. Your device keeps your sign-in, preferences, saved topics, reading progress and a copy of your reactions.',
  'An account holds your email address, whether it is proven or must be, when the account was made and changed, and a hash of your password if you set one. It also holds your category filter, your notification and newsletter choices, and a push token if your app gave one. These stay until you delete the account.',
  'Your reactions can reveal your political opinions. Each is stored with your account and its time until you delete the account. So is the reason for each opinion that you flag. The app shows other readers and editors only totals, never who chose what. Totals are exact and live, so someone who knows just when you reacted might infer your choice. Whoever runs the server can read its database.',
  `Each sign-in is stored as a hash, with its start, until you sign out or leave it unused for ${days('session')}. A mailed sign-in link and its code last ${LINK_MINUTES} minutes, and are stored with the address, even one that has no account. Other codes last ${LIFETIME_MS.code / MINUTE_MS} minutes. Notifications are kept for ${days('notice')}, and can name an opinion that you reacted to. Whatever has expired is removed within the hour.`,
  `Mail goes through the newsroom's mail provider, and holds nothing that shows whether you opened it. A message waits here with your address until it is sent, for ${days('newsletter')} at most. A server with no mail provider saves it as a file for ${days('savedMail')}.`,
  `To limit abuse, sign-ups, sign-in attempts and requests for mail are counted under keyed hashes of the email address and of your network (IP) address, for a day at most. New accounts are counted under a keyed hash of the network address for ${days('newAccountCount')}, with no link to any account. A count of wrong codes stays under a keyed hash of the email address until a mailed link is used. Deleting an account leaves these counts.`,
  `For editors, the server also stores the topics and pictures that they add, each change that they make, their second placements, and which sources and flags they have seen. A picture that no topic uses is removed after ${UNUSED_PICTURE_DAYS} days.`,
  'If the newsroom has turned on crash reports, the app sends Sentry the type of an error, its place in the code or the kind of request that failed, and the version and platform. A report holds no account, reaction or search term. Links to original articles lead to other sites, which have their own policies.',
  "In Settings, Download my data gives you a copy of what is stored about you. Delete account at once erases your address, password, settings, reactions, flags, notifications and private drafts. A record with a random id and its dates stays, as does an editor's work on the team's topics. Hashes of your sign-ins stay until they would have expired, linked to no account, so that your other devices learn of the deletion.",
  `Backups hold a copy of this data, apart from mailed codes, so erased data lasts until they are replaced. With its built-in database, the server makes one each day and keeps the latest ${DAILY_BACKUPS_KEPT}. Any other backup lasts as long as the newsroom keeps it.`,
].join('\n\n');
