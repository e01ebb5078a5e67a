import { type Ends, type Position, POSITIONS } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/hooks/ui/use-theme';

import type { Slot } from './argument-card';
import { OpenBoard } from './open-board';

type PlacementBoardProps = {
  /** The form's opinion slots, in slot order. */
  slots: Slot[];
  ends: Ends;
  /** One position for each slot, in slot order. It comes before any source is shown. */
  onPlace: (positions: Position[]) => void;
};

/** Opens the blind board, which covers the form so that no source shows. */
export function PlacementBoard({ slots, ends, onPlace }: PlacementBoardProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const isReady =
    slots.length === POSITIONS.length &&
    slots.every(({ bullets }) => bullets.some((bullet) => bullet.trim()));
  const close = (): void => setOpen(false);

  return (
    <Card>
      <Text variant="section" heading={2}>
        Place by argument
      </Text>
      <Text variant="hint" color="muted">
        {isReady
          ? 'Order the four arguments from their bullets alone, then see who wrote them.'
          : 'Write the bullets of all four opinions, then order them here without their sources.'}
      </Text>
      <Button
        label="Open the blind board"
        kind="secondary"
        icon="hide"
        disabled={!isReady}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Modal
          aria-label="Blind placement"
          onRequestClose={close}
          statusBarTranslucent
          navigationBarTranslucent
        >
          <GestureHandlerRootView style={styles.cover}>
            <OpenBoard slots={slots} ends={ends} onPlace={onPlace} onClose={close} />
          </GestureHandlerRootView>
        </Modal>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { flex: 1, alignItems: 'center', backgroundColor: colors.canvas },
}));
