import { type ReactNode, useContext } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLinkLookup } from '@/components/editor/articles/use-link-lookup';
import { RemoveButton } from '@/components/editor/fields/remove-button';
import { GoToField } from '@/components/editor/fields/use-field-focus';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';
import type { DraftValues, SlotValues } from '@/lib/editor/draft-values';
import { emptyFields, slotIndexOf, type SlotProgress, slotProgress } from '@/lib/editor/slots';

import { OpinionFields } from './opinion-fields';

type OpinionSlotProps = {
  index: number;
  isOpen: boolean;
  onToggle: () => void;
  onSuggest: () => void;
  onRemove?: () => void;
};

const ICONS = { empty: 'add', begun: 'edit', finished: 'checkCircle' } as const;

function summaryOf(slot: SlotValues | undefined): { progress: SlotProgress; details: string } {
  if (!slot) return { progress: 'empty', details: '' };
  const details = [slot.publication.trim(), slot.position && `at ${slot.position}`];
  return { progress: slotProgress(slot), details: details.filter(Boolean).join(' · ') };
}

/** One opinion, which folds to a line. A lookup of its link goes on while it is folded. */
export function OpinionSlot(props: OpinionSlotProps): ReactNode {
  const { index, isOpen, onToggle, onSuggest, onRemove } = props;
  const name = `Opinion ${index + 1}`;
  const { control, getValues } = useFormContext<DraftValues>();
  const goTo = useContext(GoToField);
  const lookup = useLinkLookup(index);
  const summaries = useWatch({
    control,
    name: 'opinions',
    compute: (slots) => slots.map(summaryOf),
  });
  const { progress, details } = summaries[index] ?? summaryOf(undefined);

  function toggle(): void {
    const gap = emptyFields(getValues()).find((path) => slotIndexOf(path) === index);
    if (gap && !isOpen) goTo(gap);
    else onToggle();
  }

  return (
    <Card role="group" aria-label={name} style={[styles.card, isOpen && styles.open]}>
      <Touchable
        label={[name, details, progress].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={toggle}
        style={styles.header}
      >
        <Icon source={ICONS[progress]} color={progress === 'finished' ? 'accent' : 'muted'} />
        <Text variant="section">{name}</Text>
        <Text variant="hint" color="muted" style={styles.details}>
          {details}
        </Text>
        <View style={isOpen ? styles.up : styles.down}>
          <Icon source="chevronRight" color="accent" />
        </View>
      </Touchable>
      {isOpen && (
        <>
          <Button
            label="Suggest articles"
            spokenLabel={`Suggest articles for opinion ${index + 1}`}
            icon="search"
            kind="secondary"
            compact
            onPress={onSuggest}
          />
          <OpinionFields index={index} lookup={lookup} />
          {onRemove && (
            <RemoveButton
              thing={name.toLowerCase()}
              path={`opinions.${index}`}
              onRemove={onRemove}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xxs, paddingBottom: SPACE.xxs },
  open: { paddingBottom: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  details: { flex: 1 },
  up: { transform: [{ rotate: '-90deg' }] },
  down: { transform: [{ rotate: '90deg' }] },
});
