import type { ReactNode } from 'react';
import { type Path, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { fieldText } from '@/lib/editor/draft-fields';
import type { DraftValues } from '@/lib/editor/draft-values';
import { askToConfirm } from '@/stores/ui/confirmation';

type RemoveButtonProps = { thing: string; path: Path<DraftValues>; onRemove: () => void };

/** Asks first if anything is written under `path`. */
export function RemoveButton({ thing, path, onRemove }: RemoveButtonProps): ReactNode {
  const { getValues } = useFormContext<DraftValues>();

  async function remove(): Promise<void> {
    const written = fieldText(path, getValues(path));
    const question = { title: `Remove ${thing}?`, confirmLabel: 'Remove', destructive: true };
    if (!written || (await askToConfirm({ ...question, message: written }))) onRemove();
  }

  return (
    <Button
      label={`Remove ${thing}`}
      kind="quiet"
      destructive
      compact
      onPress={() => void remove()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
