import { tidyLink } from './links';
import { tidyListItem, tidyParagraphs } from './tidy';

/** How a draft's texts are tidied, by field. Every other text is one line. */
export const TIDY_FIELD = {
  summary: tidyParagraphs,
  correction: tidyParagraphs,
  text: tidyListItem,
  bullets: tidyListItem,
  url: tidyLink,
  sourceUrl: tidyLink,
};
