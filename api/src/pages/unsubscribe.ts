import { html } from 'hono/html';

import { plainPage } from './plain-page';

const STEPS = {
  asking: {
    heading: 'Stop the newsletter?',
    text: "You'll no longer get each new debate by email. Your account stays as it is.",
  },
  done: {
    heading: "You're unsubscribed",
    text: 'You can subscribe again in Settings at any time.',
  },
  broken: {
    heading: "This link doesn't work",
    text: 'Part of it may be missing. Open it from the email again, or turn the newsletter off in Settings.',
  },
};

export type UnsubscribeStep = keyof typeof STEPS;

/** The form posts to the page's own address, which holds the token. */
export function unsubscribePage(name: string, step: UnsubscribeStep): string {
  const { heading, text } = STEPS[step];
  const action =
    step === 'asking'
      ? html`<form method="post"><button>Unsubscribe</button></form>`
      : html`<a href="/settings">Open Settings</a>`;
  return plainPage(
    name,
    heading,
    html`<p>${text}</p>
      ${action}`,
  );
}
