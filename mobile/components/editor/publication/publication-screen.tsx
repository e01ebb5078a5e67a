import { type Publication, PUBLICATION_PAGES } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FormField } from '@/components/ui/form-field';
import { Screen } from '@/components/ui/screen';
import { FailedCard, LoadingCard } from '@/components/ui/state-card';
import { savePublication, usePublication } from '@/hooks/publication/publication';
import { schemaResolver, showRefusal } from '@/lib/ui/forms';
import { useUser } from '@/stores/accounts/session';
import { unsavedPublication } from '@/stores/publication/unsaved-publication';
import { showMessage } from '@/stores/ui/messages';

const SCREEN = { title: 'Publication', backTo: '/editor' };
const PAGE_LINES = 8;

const resolver = schemaResolver((schemas) => schemas.publicationSchema);

/** Only these are sent, which keeps a colleague's changes to the other fields. */
function changesFrom(saved: Publication, values: Partial<Publication>): Partial<Publication> {
  return Object.fromEntries(
    Object.entries(values).filter(([field, text]) => text !== saved[field as keyof Publication]),
  );
}

export function PublicationScreen(): ReactNode {
  const [editorId] = useState(useUser()?.id);
  const { data, error, refetch } = usePublication();
  if (data && editorId) return <PublicationForm loaded={data} editorId={editorId} />;
  return (
    <Screen {...SCREEN}>
      {error ? (
        <FailedCard
          title="The publication didn't load"
          error={error}
          onRetry={() => void refetch()}
        />
      ) : (
        <LoadingCard label="Loading the publication" />
      )}
    </Screen>
  );
}

function PublicationForm({
  loaded,
  editorId,
}: {
  loaded: Publication;
  editorId: string;
}): ReactNode {
  const [saved, setSaved] = useState(loaded);
  const form = useForm({
    defaultValues: { ...loaded, ...unsavedPublication.getState()[editorId] },
    resolver,
  });
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const shown = useWatch({ control });
  const isUnsaved = Object.keys(changesFrom(saved, shown)).length > 0;
  useEffect(() => {
    unsavedPublication.setState({ [editorId]: changesFrom(saved, shown) });
  }, [editorId, saved, shown]);

  const submit = form.handleSubmit(async (values) => {
    const typed = { ...form.getValues() };
    try {
      const stored = await savePublication(changesFrom(saved, values));
      setSaved(stored);
      // Whatever was typed during the save stays.
      form.reset({ ...stored, ...changesFrom(typed, form.getValues()) });
      showMessage('Publication saved.');
    } catch (error) {
      showRefusal(error, form);
    }
  });

  const footer = (
    <>
      <ErrorText message={errors.root?.message} />
      <Button
        label={isUnsaved ? 'Save changes' : 'Saved'}
        disabled={!isUnsaved}
        busy={isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Screen {...SCREEN} footer={footer}>
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="Shown in the app, link previews, RSS and mail."
        autoComplete="off"
      />
      <FormField
        control={control}
        name="contactEmail"
        label="Contact email"
        hint="Shown to everyone on the three pages below."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="postalAddress"
        label="Postal address"
        hint="Shown on those pages, and at the end of each newsletter."
        multiline
      />
      {PUBLICATION_PAGES.map(({ field, title }) => (
        <FormField
          key={field}
          control={control}
          name={field}
          label={title}
          hint="Plain text. Empty it to go back to the default."
          multiline
          numberOfLines={PAGE_LINES}
        />
      ))}
    </Screen>
  );
}
