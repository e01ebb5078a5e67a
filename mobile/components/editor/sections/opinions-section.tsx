import { type Article, POSITIONS } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { OpenSlots } from '@/components/editor/fields/use-field-focus';
import { replaceArticlePrompt } from '@/components/editor/sheets/prompts';
import { SuggestionsSheet } from '@/components/editor/sheets/suggestions-sheet';
import { sheetGap, usePrompt } from '@/components/editor/sheets/use-prompt';
import { Button } from '@/components/ui/button';
import { SPACE } from '@/constants/scales';
import { cacheArticle } from '@/hooks/editor/articles';
import type { DraftValues } from '@/lib/editor/draft-values';
import { slotProgress, withArticle } from '@/lib/editor/slots';
import { useUser } from '@/stores/accounts/session';

import { FormSection } from './form-section';
import { OpinionSlot } from './opinion-slot';

export function OpinionsSection({ openSlots }: { openSlots: OpenSlots }): ReactNode {
  const editorId = useUser()?.id;
  const { control, getValues, setValue } = useFormContext<DraftValues>();
  const { fields, remove } = useFieldArray({ control, name: 'opinions', keyName: 'key' });
  // A draft made through the API may hold spare opinions.
  const hasSpares = fields.length > POSITIONS.length;
  const emptySlots = useWatch({
    control,
    name: 'opinions',
    compute: (slots) =>
      slots.flatMap((slot, index) => (slotProgress(slot) === 'empty' ? index : [])),
  });
  // While the suggestions show, the slots that the ticked articles will go to, in order.
  const [targets, setTargets] = useState<number[]>([]);
  const [words, setWords] = useState<string | null>(null);
  const [title, setTitle] = useState('');
  const { ask, sheet } = usePrompt();

  function suggestFor(slots: number[]): void {
    setTitle(getValues('title').trim());
    setTargets(slots);
  }

  async function fill(articles: Article[]): Promise<void> {
    setTargets([]);
    for (const [at, index] of targets.entries()) {
      const article = articles[at];
      if (!article) return;
      const name = `opinions.${index}` as const;
      const { paywalled, bullets } = getValues(name);
      if (paywalled || bullets.some((bullet) => bullet.trim())) {
        await sheetGap();
        if (!(await ask(replaceArticlePrompt(index, article.headline)))) continue;
      }
      cacheArticle(editorId, article);
      setValue(name, withArticle(getValues(name), article));
    }
  }

  return (
    <FormSection
      title="Opinions"
      hint="Four arguments, in any order. Sum each up as its author would."
    >
      {emptySlots.length > 0 && (
        <Button
          label="Suggest articles"
          icon="search"
          kind="secondary"
          compact
          onPress={() => suggestFor(emptySlots)}
        />
      )}
      <View style={styles.slots}>
        {fields.map(({ key }, index) => (
          <OpinionSlot
            key={key}
            index={index}
            isOpen={openSlots.indexes.includes(index)}
            onToggle={() => openSlots.toggle(index)}
            onSuggest={() => suggestFor([...new Set([index, ...emptySlots])])}
            onRemove={hasSpares ? () => remove(index) : undefined}
          />
        ))}
      </View>
      {targets.length > 0 && (
        <SuggestionsSheet
          most={targets.length}
          words={words ?? title}
          onSearch={setWords}
          onPick={(articles) => void fill(articles)}
          onClose={() => setTargets([])}
        />
      )}
      {sheet}
    </FormSection>
  );
}

const styles = StyleSheet.create({ slots: { gap: SPACE.sm } });
