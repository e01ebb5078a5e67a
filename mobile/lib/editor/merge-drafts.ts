import type { EditorTopic } from '@opinion-spectrum/contract';

import { alignList } from './align-list';
import { childPath, type DraftValues, draftValues, isGroup, hasSameContent } from './draft-values';
import { isLive, stageOf } from './topic-stage';

export type Versions<Value> = { base: Value; mine: Value; theirs: Value };
export type Side = 'mine' | 'theirs';

/** A field that both sides changed. A side that removed it has undefined. */
export type Conflict = { path: string; mine: unknown; theirs: unknown };
export type Choose = (conflict: Conflict) => Side;

/** An editor's changes to a topic. */
export type Edit = {
  /** The saved version that the values were typed over. Null if there is none yet. */
  base: EditorTopic | null;
  /** The values of a save that may or may not have reached the server. */
  sent?: DraftValues;
  values: DraftValues;
};

/** An opinion is known by its id, and a fact, whose id only numbers it, by its text. */
const keyOf = (item: unknown): unknown => isGroup(item) && (item.id ?? item.text);

/** What one side wrote about an article or a picture must not be mixed with the other's replacement. */
function isReplacement(base: Record<string, unknown>, slot: Record<string, unknown>): boolean {
  const differs = (key: string): boolean =>
    Boolean(base[key]) && !hasSameContent(base[key], slot[key]);
  return differs('fileId') || (differs('url') && (differs('id') || differs('headline')));
}

function mergeList(path: string, lists: Versions<unknown[]>, choose: Choose): unknown[] {
  const mine = alignList(lists.base, lists.mine, keyOf);
  const theirs = alignList(lists.base, lists.theirs, keyOf);

  function addedBefore(at: number): unknown[] {
    const theirItems = theirs.added[at] ?? [];
    const isOnlyMine = (item: unknown): boolean =>
      !theirItems.some((other) => hasSameContent(item, other));
    return [...theirItems, ...(mine.added[at] ?? []).filter(isOnlyMine)];
  }

  const merged = lists.base.flatMap((base, at) => [
    ...addedBefore(at),
    mergeValue(childPath(path, at), { base, mine: mine.kept[at], theirs: theirs.kept[at] }, choose),
  ]);
  return [...merged, ...addedBefore(lists.base.length)].filter((item) => item !== undefined);
}

function mergeValue(path: string, versions: Versions<unknown>, choose: Choose): unknown {
  const { base, mine, theirs } = versions;
  if (Array.isArray(base) && Array.isArray(mine) && Array.isArray(theirs)) {
    return mergeList(path, { base, mine, theirs }, choose);
  }
  const areGroups = isGroup(base) && isGroup(mine) && isGroup(theirs);
  if (areGroups && !isReplacement(base, mine) && !isReplacement(base, theirs)) {
    const entries = Object.keys(theirs).map((key) => {
      const field = { base: base[key], mine: mine[key], theirs: theirs[key] };
      return [key, mergeValue(childPath(path, key), field, choose)];
    });
    return Object.fromEntries(entries);
  }
  // Equal text stays as it was typed, and an equal opinion takes the server's id.
  if (hasSameContent(mine, theirs)) return areGroups ? theirs : mine;
  if (hasSameContent(mine, base)) return theirs;
  return hasSameContent(theirs, base) ? mine : versions[choose({ path, mine, theirs })];
}

/** Keeps each side's changes to `base`. It walks whatever the draft holds, and lists no fields. */
export function mergeDrafts(versions: Versions<DraftValues>, choose: Choose): DraftValues {
  return mergeValue('', versions, choose) as DraftValues;
}

/**
 * The topic with the edit's changes. What was sent is merged before what was typed afterwards, so
 * a save that did arrive is no conflict. A live topic keeps its date.
 */
export function replayEdit(edit: Edit, topic: EditorTopic, choose: Choose): DraftValues {
  const fixed = isLive(stageOf(topic)) && { publishAt: topic.publishAt };
  let base = { ...draftValues(edit.base), ...fixed };
  let merged = draftValues(topic);
  for (const step of [edit.sent ?? base, edit.values]) {
    const mine = { ...step, ...fixed };
    merged = mergeDrafts({ base, mine, theirs: merged }, choose);
    base = mine;
  }
  return merged;
}

/** True if the topic already has every change of the edit. */
export function holdsEdit(topic: EditorTopic, edit: Edit): boolean {
  const merged = replayEdit(edit, topic, () => 'mine');
  return hasSameContent(merged, draftValues(topic));
}

/** Asks the editor about each conflict in turn. Null if they leave one unanswered. */
export async function replayEditAsking(
  edit: Edit,
  topic: EditorTopic,
  ask: (conflict: Conflict) => Promise<Side | null>,
): Promise<DraftValues | null> {
  const answers: Side[] = [];
  for (;;) {
    const conflicts: Conflict[] = [];
    const merged = replayEdit(edit, topic, (conflict) => {
      conflicts.push(conflict);
      return answers[conflicts.length - 1] ?? 'mine';
    });
    const open = conflicts[answers.length];
    if (!open) return merged;
    const answer = await ask(open);
    if (!answer) return null;
    answers.push(answer);
  }
}
