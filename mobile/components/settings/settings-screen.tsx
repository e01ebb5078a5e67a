import type { User } from '@opinion-spectrum/contract';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { PublicationLinks } from '@/components/ui/publication-links';
import { Screen } from '@/components/ui/screen';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { usePublicationName } from '@/hooks/publication/use-publication-name';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { useShownSettings } from '@/hooks/settings/use-settings';
import { useTabRetap } from '@/hooks/ui/use-tab-retap';
import { APP_VERSION } from '@/lib/platform/app-version';
import { useUser } from '@/stores/accounts/session';
import { requestSignIn } from '@/stores/accounts/sign-in-return';

import { AccountGroup } from './account-group';
import { AppearanceGroup } from './appearance-group';
import { NewsletterGroup } from './newsletter-group';
import { NotificationsGroup } from './notifications-group';

export function SettingsScreen(): ReactNode {
  const user = useUser();
  const name = usePublicationName();
  const scrollRef = useRef<ScrollView>(null);
  useTabRetap('/settings', () => scrollRef.current?.scrollTo({ y: 0 }));

  return (
    <Screen title="Settings" scrollRef={scrollRef}>
      {user ? (
        <Subscriptions key={user.id} user={user} />
      ) : (
        <StateCard
          icon="person"
          title="You are reading as a guest"
          message="With an account you can react, get notifications and take the newsletter."
          action={{ label: 'Sign in', onPress: () => requestSignIn() }}
        />
      )}
      <AppearanceGroup />
      {user && <AccountGroup user={user} />}
      <PublicationLinks />
      <Text variant="hint" color="muted" centered>{`${name}, version ${APP_VERSION}`}</Text>
    </Screen>
  );
}

function Subscriptions({ user }: { user: User }): ReactNode {
  const { settings, error, retry } = useShownSettings();
  const isOnline = useIsOnline();
  const banner = (
    <OfflineBanner
      offlineMessage="Notifications and the newsletter need a connection to change."
      style={null}
    />
  );

  if (settings) {
    return (
      <>
        {banner}
        <NotificationsGroup settings={settings} />
        <NewsletterGroup settings={settings} email={user.email} />
      </>
    );
  }
  if (!isOnline) return banner;
  if (error) return <FailedCard title="Your settings did not load" error={error} onRetry={retry} />;
  return <LoadingCard label="Loading your settings" />;
}
