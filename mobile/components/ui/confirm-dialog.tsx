import type { ReactNode } from 'react';

import type { Confirmation } from '@/stores/ui/confirmation';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmDialogProps = Confirmation & { onAnswer: (confirmed: boolean) => void };

/** Open while it is mounted. `askToConfirm` shows one from anywhere outside a sheet. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, onAnswer } = props;
  return (
    <Sheet
      visible
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button label={confirmLabel} destructive={destructive} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel} kind="secondary" onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
