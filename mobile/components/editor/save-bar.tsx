import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { isCommitted, type Stage } from '@/lib/editor/topic-stage';
import type { DraftStatus } from '@/stores/editor/open-draft';

import type { TopicActions } from './saving/use-topic-actions';

type SaveBarProps = { stage: Stage; status: DraftStatus; actions: TopicActions };

function statusInWords({ base, isUnsaved, isKept }: DraftStatus): string {
  if (!isUnsaved) return base ? 'All changes saved' : 'Nothing to save yet';
  return isKept ? 'Unsaved, but kept on this device' : "Unsaved, and this device's storage is full";
}

export function SaveBar({ stage, status, actions }: SaveBarProps): ReactNode {
  const isAtRisk = status.isUnsaved && !status.isKept;
  return (
    <>
      <ErrorText message={actions.failure?.message} />
      <View style={styles.row}>
        <Text
          role="status"
          aria-live="polite"
          variant="hint"
          color={isAtRisk ? 'warning' : 'muted'}
          style={styles.status}
        >
          {statusInWords(status)}
        </Text>
        <Button
          label={isCommitted(stage) ? 'Save changes' : 'Save draft'}
          compact
          busy={actions.running === 'save'}
          onPress={() => actions.run('save')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  status: { flex: 1 },
});
