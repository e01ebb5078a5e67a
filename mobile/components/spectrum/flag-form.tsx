import {
  type Ends,
  FLAG_REASONS,
  flagLabels,
  type FlagReason,
  type Opinion,
  type Position,
} from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AddressProofForm } from '@/components/reactions/address-proof-form';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useFlag } from '@/hooks/flags/use-flag';
import { themedStyles } from '@/hooks/ui/use-theme';
import { errorMessage, hasStatus, needsAddressProof } from '@/lib/api/api-error';
import { isOutcomeUnknown } from '@/lib/api/write-outcome';
import { useUser } from '@/stores/accounts/session';
import { requestSignIn } from '@/stores/accounts/sign-in-return';

const BEYOND_THE_END: Partial<Record<Position, FlagReason>> = {
  1: 'further_left',
  4: 'further_right',
};

const SIGN_IN_REASON = 'Sign in to flag an opinion, so that each reader counts once.';

function failureOf(error: Error): string {
  if (hasStatus(error, 404)) return 'Not sent. The editors have just replaced this article.';
  return `${isOutcomeUnknown(error) ? 'It may not have arrived.' : 'Not sent.'} ${errorMessage(error)}`;
}

type FlagFormProps = { ends: Ends; opinion: Opinion; onClose: () => void };

export function FlagForm({ ends, opinion, onClose }: FlagFormProps): ReactNode {
  const styles = useStyles();
  const user = useUser();
  // The flag is for the article that was read, even if an editor moves or replaces it meanwhile.
  const [{ id, position }] = useState(opinion);
  const [chosen, setChosen] = useState<FlagReason>();
  const flag = useFlag(id);
  const labels = flagLabels(ends);

  function signIn(): void {
    onClose();
    requestSignIn({ reason: SIGN_IN_REASON });
  }

  if (!user) {
    return (
      <>
        <Text>{SIGN_IN_REASON}</Text>
        <Button label="Sign in" onPress={signIn} />
      </>
    );
  }
  if (needsAddressProof(flag.error)) return <AddressProofForm user={user} waiting="flag" />;
  if (flag.isSuccess) {
    return (
      <>
        <Text key="sent" role="status" aria-live="polite">
          {`Thank you. The editors have your flag: ${labels[flag.variables]}.`}
        </Text>
        <Button label="Done" onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Text variant="hint" color="muted">
        Editors see how many readers gave each reason, never who. Your latest flag on this opinion
        is the one that counts.
      </Text>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {FLAG_REASONS.filter((reason) => reason !== BEYOND_THE_END[position]).map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            label={labels[reason]}
            aria-checked={reason === chosen}
            onPress={() => setChosen(reason)}
            style={[styles.reason, reason === chosen && styles.chosen]}
          >
            <Text variant="bodyStrong" style={styles.label}>
              {labels[reason]}
            </Text>
            {reason === chosen && <Icon source="checkCircle" color="accent" />}
          </Touchable>
        ))}
      </View>
      <ErrorText message={flag.error && failureOf(flag.error)} />
      <Button
        label="Send flag"
        disabled={!chosen}
        busy={flag.isPending}
        onPress={() => chosen && flag.mutate(chosen)}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  reasons: { gap: SPACE.sm },
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER.control,
    borderColor: colors.cardBorder,
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.accent },
  label: { flex: 1 },
}));
