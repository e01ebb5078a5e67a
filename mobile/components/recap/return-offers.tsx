import type { Settings, User } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeError } from '@/components/settings/change-error';
import { NewsletterGroup } from '@/components/settings/newsletter-group';
import { ReminderRow } from '@/components/settings/reminder-row';
import { SettingsGroup } from '@/components/settings/settings-group';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useReminderState } from '@/hooks/notices/use-daily-reminder';
import { useNotificationPermission } from '@/hooks/notices/use-notification-permission';
import { useNotificationToggles } from '@/hooks/notices/use-notification-toggles';
import { useShownSettings } from '@/hooks/settings/use-settings';
import { recordShown, useShownOnce } from '@/stores/topics/shown-once';

function ReminderOffer({ isOn }: { isOn: boolean }): ReactNode {
  const { setToggle, change } = useNotificationToggles();
  const isDenied = useNotificationPermission() === 'denied';
  return (
    <SettingsGroup title="On this phone">
      <SwitchRow
        label="Remind me each day"
        hint={isDenied ? 'Enable in system settings' : 'At a time you pick'}
        value={isOn}
        onChange={(wanted) => void setToggle('notifyDaily', wanted)}
      />
      {isOn && <ReminderRow />}
      {change.error && <ChangeError change={change} />}
    </SettingsGroup>
  );
}

type ReturnOffersProps = { topicId: string; user: User; isInView: boolean };

function Offers({
  topicId,
  user,
  isInView,
  settings,
}: ReturnOffersProps & { settings: Settings }): ReactNode {
  const reminder = useReminderState();
  // Decided once, so that an accepted offer stays for its time or its code.
  const [offered] = useState({ reminder: reminder === 'off', newsletter: !settings.newsletter });
  useEffect(() => {
    if (isInView) recordShown({ offersTopicId: topicId });
  }, [isInView, topicId]);

  if (!offered.reminder && !offered.newsletter) return null;
  return (
    <View style={styles.offers}>
      <View style={styles.top}>
        <Text variant="cardTitle" heading={2}>
          Catch the next debate
        </Text>
        <IconButton
          icon="close"
          label="Close these offers"
          onPress={() => recordShown({ areOffersClosed: true })}
        />
      </View>
      {offered.reminder && <ReminderOffer isOn={reminder === 'on'} />}
      {offered.newsletter && <NewsletterGroup settings={settings} email={user.email} />}
    </View>
  );
}

/** Offers the reminder and the newsletter, on the first recap that the reader reads to its end. */
export function ReturnOffers(props: ReturnOffersProps): ReactNode {
  const { offersTopicId = props.topicId, areOffersClosed } = useShownOnce();
  const { settings } = useShownSettings();
  const isLoading = useReminderState() === 'loading';
  if (areOffersClosed || offersTopicId !== props.topicId || !settings || isLoading) return null;
  return <Offers {...props} settings={settings} />;
}

const styles = StyleSheet.create({
  offers: { gap: SPACE.xs },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
