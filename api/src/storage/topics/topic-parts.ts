import { randomUUID } from 'node:crypto';

import type { CleanDraft, EditorTopic, FieldErrors } from '@opinion-spectrum/contract';
import { linkIdentity } from '@opinion-spectrum/contract/rules';
import { and, eq, getTableColumns, inArray, ne, notInArray, sql } from 'drizzle-orm';

import { invalid } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { facts, opinions } from '../schema/topics';

type Slot = CleanDraft['opinions'][number];
export type IdentifiedSlot = Slot & { id: string };
type StoredParts = Pick<EditorTopic, 'id' | 'facts' | 'opinions'>;

async function refuseMisplacedIds(tx: Db, topicId: string, slots: Slot[]): Promise<void> {
  const ids = slots.flatMap(({ id }) => id ?? []);
  if (ids.length === 0) return;
  const foreign = await tx
    .select({ id: opinions.id })
    .from(opinions)
    .where(and(inArray(opinions.id, ids), ne(opinions.topicId, topicId)));

  const fields: FieldErrors = {};
  for (const [index, { id }] of slots.entries()) {
    const first = slots.findIndex((other) => other.id === id);
    if (foreign.some((row) => row.id === id)) {
      fields[`opinions.${index}.id`] = 'This opinion belongs to another topic.';
    } else if (id && first < index) {
      fields[`opinions.${index}.id`] = `This is the same id as opinion ${first + 1}.`;
    }
  }
  if (Object.keys(fields).length > 0) throw invalid(fields);
}

/** Matches each slot to a stored opinion by id, then by link. An unmatched slot is new. */
export async function identifySlots(
  tx: Db,
  stored: StoredParts,
  slots: Slot[],
): Promise<IdentifiedSlot[]> {
  await refuseMisplacedIds(tx, stored.id, slots);
  const unclaimed = new Set(
    stored.opinions.filter((opinion) => !slots.some((slot) => slot.id === opinion.id)),
  );

  function idFor({ id, url }: Slot): string {
    if (id && stored.opinions.some((opinion) => opinion.id === id)) return id;
    const sameLink = [...unclaimed].find((other) => linkIdentity(other.url) === linkIdentity(url));
    if (!sameLink) return randomUUID();
    unclaimed.delete(sameLink);
    return sameLink.id;
  }
  return slots.map((slot) => ({ ...slot, id: idFor(slot) }));
}

const TAKE_NEW_VALUES = Object.fromEntries(
  Object.entries(getTableColumns(opinions))
    .filter(([, column]) => !column.primary)
    .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
);

/** Reactions to the opinions that this drops must have been discarded already. */
export async function replaceParts(
  tx: Db,
  stored: StoredParts,
  draft: CleanDraft,
  slots: IdentifiedSlot[],
): Promise<void> {
  const topicId = stored.id;
  await tx.delete(facts).where(eq(facts.topicId, topicId));
  const factRows = draft.facts.map((fact, order) => {
    return { ...fact, topicId, order, id: stored.facts[order]?.id };
  });
  if (factRows.length > 0) await tx.insert(facts).values(factRows);

  const keptIds = slots.map(({ id }) => id);
  await tx
    .delete(opinions)
    .where(and(eq(opinions.topicId, topicId), notInArray(opinions.id, keptIds)));
  if (slots.length === 0) return;
  await tx
    .insert(opinions)
    .values(slots.map((opinion, slot) => ({ ...opinion, topicId, slot })))
    .onConflictDoUpdate({ target: opinions.id, set: TAKE_NEW_VALUES });
}
