import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { IconSource } from '@/constants/glyphs';
import { RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';
import { errorMessage } from '@/lib/api/api-error';

import { Announcement } from './announcement';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

type StateCardProps = {
  icon: IconSource;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** Says why there is nothing to show, and what to do next. */
export function StateCard({ icon, title, message, action }: StateCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card role="status" style={styles.card}>
      <Announcement role="status" message={message ? `${title}. ${message}` : title} />
      <View style={styles.tile}>
        <Icon source={icon} size="xl" color="accent" />
      </View>
      <Text variant="cardTitle" heading={2} centered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Card>
  );
}

export function LoadingCard({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.card}>
      <ActivityIndicator accessible accessibilityLabel={label} size="large" color={colors.accent} />
      <Text aria-hidden variant="hint" color="muted" style={styles.action}>
        {label}
      </Text>
    </View>
  );
}

type FailedCardProps = { title: string; error: unknown; onRetry: () => void };

export function FailedCard({ title, error, onRetry }: FailedCardProps): ReactNode {
  const action = { label: 'Try again', onPress: onRetry };
  return <StateCard icon="warning" title={title} message={errorMessage(error)} action={action} />;
}

const useStyles = themedStyles((colors) => ({
  card: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.xl },
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
  },
  action: { marginTop: SPACE.sm },
}));
