import { WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Banner } from './banner';
import { GUTTER, SPACE } from '@/constants/scales';
import { retryFailedRefresh, useRefreshFailed } from '@/hooks/ui/use-current-query';
import { useIsOnline } from '@/hooks/ui/use-is-online';

const REFRESH_FAILED = "Couldn't refresh. This may be out of date.";
const RETRY = { label: 'Retry', onPress: retryFailedRefresh };

type OfflineBannerProps = {
  offlineMessage?: string;
  /** Replaces the gutter that the banner brings by default. */
  style?: StyleProp<ViewStyle>;
};

/** Shows while the screen may be out of date: the server is out of reach, or a refresh failed. */
export function OfflineBanner(props: OfflineBannerProps): ReactNode {
  const { offlineMessage = WORDING.offline, style = styles.banner } = props;
  const isOnline = useIsOnline();
  const hasFailed = useRefreshFailed();
  if (!isOnline)
    return <Banner tone="warning" icon="offline" message={offlineMessage} style={style} />;
  return (
    hasFailed && <Banner tone="warning" message={REFRESH_FAILED} action={RETRY} style={style} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: SPACE.sm },
});
