import { type ReactNode, useEffect } from 'react';

import { ErrorText } from '@/components/ui/error-text';
import { holdsChange, type SettingsMutation, useSettings } from '@/hooks/settings/use-settings';
import { errorMessage } from '@/lib/api/api-error';
import { isOutcomeUnknown } from '@/lib/api/write-outcome';

const UNKNOWN = 'This may or may not be saved. The app will check when the server answers again.';

/** What became of a change that failed. An unknown outcome is settled by the next settings read. */
export function ChangeError({ change }: { change: SettingsMutation }): ReactNode {
  const { error, variables, submittedAt, reset } = change;
  const { data: settings, dataUpdatedAt } = useSettings();
  const isReadSince = dataUpdatedAt > submittedAt;
  const isSaved = !!error && isReadSince && !!settings && holdsChange(settings, variables);

  useEffect(() => {
    if (isSaved) reset();
  }, [isSaved, reset]);

  if (!error || isSaved) return null;
  if (!isOutcomeUnknown(error)) return <ErrorText message={`Not saved. ${errorMessage(error)}`} />;
  return <ErrorText message={isReadSince ? 'Not saved. Try again.' : UNKNOWN} />;
}
