import { BULLET_COUNT, FACT_COUNT } from '../limits';
import { POSITIONS } from '../positions';
import type { CleanDraft, EditorTopic, FieldErrors } from '../schemas';
import { linkIdentity } from '../text/link-identity';
import { linkProblem, tidyLink } from '../text/links';

type Problem = [path: string, message: string];
type Slot = CleanDraft['opinions'][number];

function* headerProblems(draft: CleanDraft): Generator<Problem> {
  if (!draft.title) yield ['title', 'Add a title.'];
  if (!draft.category) yield ['category', 'Choose a category.'];
  if (!draft.summary) yield ['summary', 'Add a summary.'];
  if (draft.picture && !draft.picture.alt) {
    yield ['picture.alt', 'Describe the picture for readers who cannot see it.'];
  }
  if (Boolean(draft.leftLabel) !== Boolean(draft.rightLabel)) {
    yield [draft.leftLabel ? 'rightLabel' : 'leftLabel', 'Name both ends, or neither.'];
  }
}

function* factProblems({ facts }: CleanDraft): Generator<Problem> {
  if (facts.length < FACT_COUNT.fewest || facts.length > FACT_COUNT.most) {
    yield ['facts', `A topic needs ${FACT_COUNT.fewest} to ${FACT_COUNT.most} facts.`];
  }
  for (const [index, fact] of facts.entries()) {
    if (!fact.text) yield [`facts.${index}.text`, 'Write this fact, or remove it.'];
    const problem = fact.sourceUrl && linkProblem(fact.sourceUrl);
    if (problem) yield [`facts.${index}.sourceUrl`, problem];
  }
}

function* slotProblems(slot: Slot, earlier: Slot[]): Generator<Problem> {
  const samePosition = earlier.findIndex((other) => other.position === slot.position);
  if (!slot.position) yield ['position', 'Choose a position.'];
  else if (samePosition >= 0) {
    yield ['position', `Position ${slot.position} is already used by opinion ${samePosition + 1}.`];
  }

  const badLink = linkProblem(slot.url);
  const sameLink = earlier.findIndex((other) => linkIdentity(other.url) === linkIdentity(slot.url));
  if (badLink) yield ['url', badLink];
  else if (sameLink >= 0) yield ['url', `This is the same link as opinion ${sameLink + 1}.`];

  if (!slot.headline) yield ['headline', 'Add the headline.'];
  if (!slot.publication) yield ['publication', 'Add the publication.'];
  if (slot.bullets.length !== BULLET_COUNT) {
    yield ['bullets', `An opinion needs exactly ${BULLET_COUNT} bullets.`];
  }
  for (const [index, bullet] of slot.bullets.entries()) {
    if (!bullet) yield [`bullets.${index}`, 'Write this bullet.'];
  }
}

function* opinionProblems({ opinions }: CleanDraft): Generator<Problem> {
  if (opinions.length !== POSITIONS.length) {
    yield ['opinions', `A topic needs exactly ${POSITIONS.length} opinions.`];
  }
  for (const [index, slot] of opinions.entries()) {
    for (const [path, message] of slotProblems(slot, opinions.slice(0, index))) {
      yield [`opinions.${index}.${path}`, message];
    }
  }
}

const linksOf = ({ facts, opinions }: CleanDraft): string =>
  [...facts.flatMap(({ sourceUrl }) => sourceUrl || []), ...opinions.map(({ url }) => url)]
    .map(tidyLink)
    .join('\n');

/**
 * What keeps a draft from readers, by field path. Null when it may go out. The links of a `stored`
 * topic that is scheduled or live have passed once, and are judged again only when one changes.
 */
export function publishingProblems(
  draft: CleanDraft,
  stored?: EditorTopic | null,
): FieldErrors | null {
  const hasPassedLinks = stored && stored.state !== 'draft' && linksOf(stored) === linksOf(draft);
  const problems = [
    ...headerProblems(draft),
    ...factProblems(draft),
    ...opinionProblems(draft),
  ].filter(([path]) => !(hasPassedLinks && /\.(url|sourceUrl)$/.test(path)));
  return problems.length > 0 ? Object.fromEntries(problems) : null;
}
