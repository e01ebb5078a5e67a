import { BULLET_COUNT, LONGEST, type Opinion } from '@opinion-spectrum/contract';
import { Fragment, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { Excerpt } from '@/components/editor/articles/excerpt';
import type { LinkLookup } from '@/components/editor/articles/use-link-lookup';
import { DraftTextField } from '@/components/editor/fields/draft-text-field';
import { PositionField } from '@/components/editor/fields/position-field';
import { RemoveButton } from '@/components/editor/fields/remove-button';
import { LINK_KEYBOARD } from '@/components/ui/link-keyboard';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { DraftValues } from '@/lib/editor/draft-values';
import { spreadPaste } from '@/lib/editor/pasted-list';

type SlotProps = { index: number };

export function OpinionFields({ index, lookup }: SlotProps & { lookup: LinkLookup }): ReactNode {
  const slot = `opinions.${index}` as const;
  const name = `Opinion ${index + 1}`;
  const inputs: Record<Exclude<keyof Opinion, 'id'>, ReactNode> = {
    url: (
      <>
        <DraftTextField
          {...LINK_KEYBOARD}
          name={`${slot}.url`}
          label="Link"
          spokenLabel={`${name} link`}
          onEdit={lookup.onEdit}
          onBlur={lookup.onBlur}
        />
        {lookup.status && (
          <Text
            role="status"
            aria-live="polite"
            variant="hint"
            color={lookup.hasFailed ? 'warning' : 'muted'}
          >
            {lookup.status}
          </Text>
        )}
      </>
    ),
    headline: (
      <DraftTextField
        name={`${slot}.headline`}
        label="Headline"
        spokenLabel={`${name} headline`}
        longest={LONGEST.headline}
        wraps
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
    bullets: (
      <>
        <Excerpt index={index} />
        <Bullets index={index} />
      </>
    ),
    position: <PositionField index={index} />,
  };

  return Object.entries(inputs).map(([field, input]) => <Fragment key={field}>{input}</Fragment>);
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

  function spread(at: number): void {
    spreadPaste(getValues(name), at, BULLET_COUNT)?.forEach((text, place) =>
      setValue(`${name}.${place}`, text),
    );
  }

  // Keyed by the count too, since the fields after a removed bullet take new text.
  return Array.from({ length: count }, (_, at) => (
    <Fragment key={`${at} of ${count}`}>
      <DraftTextField
        name={`${name}.${at}`}
        label={`Bullet ${at + 1}`}
        spokenLabel={`Opinion ${index + 1} bullet ${at + 1}`}
        longest={LONGEST.bullet}
        onEdit={() => spread(at)}
        wraps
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
