import { type Review, reviewPath } from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import type { Site } from '../pages/site';
import { button, layOut } from './layout';
import type { MailMessage } from './mailer';

const WHY = 'You get this because you are an editor. The first placement to come in counts.';

export async function reviewMail(content: string, { name, publicUrl }: Site): Promise<MailMessage> {
  const { topicId, title }: Pick<Review, 'topicId' | 'title'> = JSON.parse(content);
  const link = publicUrl + reviewPath(topicId);
  const lead = `A colleague asks you to order the four arguments of “${title}” without seeing who made them.`;
  return {
    subject: `Second placement wanted: ${title}`,
    text: `${lead}\n\n${link}\n\n${WHY}\n`,
    html: await layOut(
      { name, heading: 'Second placement wanted' },
      html`<p>${lead}</p>
        ${button('Open the blind board', link)}`,
      WHY,
    ),
  };
}
