import { type Article, BULLET_COUNT, LONGEST, type Opinion } from '@opinion-spectrum/contract';
import { Fragment, type ReactNode, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { DraftValues } from '@/lib/editor/draft-values';

import { LINK_KEYBOARD } from '@/components/ui/link-keyboard';
import { DraftTextField } from '@/components/editor/fields/draft-text-field';
import { PositionField } from '@/components/editor/fields/position-field';
import { replaceArticlePrompt } from '@/components/editor/sheets/prompts';
import { RemoveButton } from '@/components/editor/fields/remove-button';
import { SuggestionsSheet } from '@/components/editor/sheets/suggestions-sheet';
import { sheetGap, usePrompt } from '@/components/editor/sheets/use-prompt';

type SlotProps = { index: number };
type OpinionSlotProps = SlotProps & { onRemove?: (index: number) => void };

export function OpinionSlot({ index, onRemove }: OpinionSlotProps): ReactNode {
  const slot = `opinions.${index}` as const;
  const name = `Opinion ${index + 1}`;
  const inputs: Record<Exclude<keyof Opinion, 'id'>, ReactNode> = {
    url: (
      <DraftTextField
        {...LINK_KEYBOARD}
        name={`${slot}.url`}
        label="Link"
        spokenLabel={`${name} link`}
      />
    ),
    headline: (
      <DraftTextField
        name={`${slot}.headline`}
        label="Headline"
        spokenLabel={`${name} headline`}
        longest={LONGEST.headline}
      />
    ),
    publication: (
      <DraftTextField
        name={`${slot}.publication`}
        label="Publication"
        spokenLabel={`${name} publication`}
        longest={LONGEST.publication}
      />
    ),
    byline: (
      <DraftTextField
        name={`${slot}.byline`}
        label="Byline (optional)"
        spokenLabel={`${name} byline (optional)`}
        longest={LONGEST.byline}
      />
    ),
    paywalled: <PaywallSwitch index={index} />,
    bullets: <Bullets index={index} />,
    position: <PositionField index={index} />,
  };

  return (
    <Card role="group" aria-label={name}>
      <Text variant="section" heading={3}>
        {name}
      </Text>
      <SuggestButton index={index} />
      {Object.entries(inputs).map(([field, input]) => (
        <Fragment key={field}>{input}</Fragment>
      ))}
      {onRemove && (
        <RemoveButton thing={name.toLowerCase()} path={slot} onRemove={() => onRemove(index)} />
      )}
    </Card>
  );
}

function SuggestButton({ index }: SlotProps): ReactNode {
  const { getValues, setValue } = useFormContext<DraftValues>();
  const [isOpen, setOpen] = useState(false);
  const { ask, sheet } = usePrompt();

  async function fill({ url, headline, publication, byline }: Article): Promise<void> {
    setOpen(false);
    const name = `opinions.${index}` as const;
    const slot = getValues(name);
    const isFilled = slot.paywalled || slot.bullets.some((bullet) => bullet.trim());
    if (isFilled) {
      await sheetGap();
      if (!(await ask(replaceArticlePrompt(index, headline)))) return;
    }
    const bullets = slot.bullets.map(() => '');
    setValue(name, {
      id: slot.id,
      position: slot.position,
      url,
      headline,
      publication,
      byline: byline ?? '',
      paywalled: false,
      bullets,
    });
  }

  return (
    <>
      <Button
        label="Suggest articles"
        spokenLabel={`Suggest articles for opinion ${index + 1}`}
        icon="search"
        kind="secondary"
        compact
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SuggestionsSheet onPick={(article) => void fill(article)} onClose={() => setOpen(false)} />
      )}
      {sheet}
    </>
  );
}

function PaywallSwitch({ index }: SlotProps): ReactNode {
  const name = `opinions.${index}.paywalled` as const;
  const { value, onChange } = useController<DraftValues, typeof name>({ name }).field;
  return <SwitchRow label="Behind a paywall" value={value} onChange={onChange} />;
}

function Bullets({ index }: SlotProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<DraftValues>();
  const name = `opinions.${index}.bullets` as const;
  const count = useWatch({ control, name, compute: (bullets) => bullets.length });

  function remove(spare: number): void {
    const others = getValues(name).filter((_, at) => at !== spare);
    setValue(name, others);
  }

  // Keyed by the count too, since the fields after a removed bullet take new text.
  return Array.from({ length: count }, (_, at) => (
    <Fragment key={`${at} of ${count}`}>
      <DraftTextField
        name={`${name}.${at}`}
        label={`Bullet ${at + 1}`}
        spokenLabel={`Opinion ${index + 1} bullet ${at + 1}`}
        longest={LONGEST.bullet}
        multiline
      />
      {count > BULLET_COUNT && (
        <RemoveButton
          thing={`bullet ${at + 1}`}
          path={`${name}.${at}`}
          onRemove={() => remove(at)}
        />
      )}
    </Fragment>
  ));
}
