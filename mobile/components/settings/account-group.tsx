import { DAILY_BACKUPS_KEPT, type User } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useAccountDeletion } from '@/hooks/accounts/use-account-deletion';
import { useAccountExport } from '@/hooks/accounts/use-account-export';
import { confirmSignOut } from '@/hooks/accounts/use-sign-out';
import { errorMessage } from '@/lib/api/api-error';
import { isOutcomeUnknown } from '@/lib/api/write-outcome';
import { askToConfirm } from '@/stores/ui/confirmation';

import { ActionRow } from './action-row';
import { SettingsGroup } from './settings-group';

const ERASED = {
  reader: 'Your address, settings and reactions are erased, and this device is cleared.',
  editor:
    "Your address, settings, reactions and private drafts are erased, and this device is cleared. The team's topics stay.",
};

const IN_BACKUPS = `Daily backups hold a copy for ${DAILY_BACKUPS_KEPT} more days, unless the newsroom keeps its own for longer.`;

function failureOf(error: Error): string {
  return isOutcomeUnknown(error)
    ? "The server didn't answer, so your account may not be deleted yet. Try again."
    : `Not deleted. ${errorMessage(error)}`;
}

export function AccountGroup({ user }: { user: User }): ReactNode {
  const download = useAccountExport(user.id);
  const deletion = useAccountDeletion(user.id);

  async function confirmDeletion(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Delete your account?',
      message: `${ERASED[user.role]} This cannot be undone. ${IN_BACKUPS}`,
      confirmLabel: 'Delete my account',
      destructive: true,
    });
    if (confirmed) deletion.mutate();
  }

  return (
    <SettingsGroup title="Account">
      <View style={styles.identity}>
        <Text variant="label">{user.email}</Text>
        <Text variant="hint" color="muted">
          {user.role === 'editor' ? 'Signed in as an editor' : 'Signed in'}
        </Text>
      </View>
      <ActionRow
        label="Set a password"
        opensScreen
        onPress={() => router.push('/settings/password')}
      />
      <ActionRow
        label="Download my data"
        disabled={download.isPending}
        onPress={() => download.mutate()}
      />
      {download.error && <ErrorText message={`Not downloaded. ${errorMessage(download.error)}`} />}
      <ActionRow label="Sign out" color="accent" onPress={() => void confirmSignOut(user.id)} />
      <ActionRow
        label="Delete account"
        color="warning"
        disabled={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
      {deletion.error && <ErrorText message={failureOf(deletion.error)} />}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ identity: { gap: SPACE.xxs, paddingVertical: SPACE.xs } });
