import {
  type Publication,
  PUBLICATION_PAGES,
  type PublicationPage,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { plainPage } from './plain-page';
import type { Markup } from './topic-html';

const paragraph = (text: string): Markup => html`<p class="lines" dir="auto">${text}</p>`;

export function publicationPage(publication: Publication, page: PublicationPage): string {
  const { name, contactEmail, postalAddress } = publication;
  return plainPage(
    name,
    page.title,
    html`${publication[page.field].split(/\n\s*\n/).map(paragraph)}
      ${(contactEmail || postalAddress) && html`<h2>Contact</h2>`}
      ${contactEmail && html`<a href="mailto:${contactEmail}">${contactEmail}</a>`}
      ${postalAddress && paragraph(postalAddress)}
      <nav>
        ${PUBLICATION_PAGES.filter((other) => other !== page).map(
          ({ path, title }) => html`<a href="${path}">${title}</a>`,
        )}
      </nav>`,
  );
}
