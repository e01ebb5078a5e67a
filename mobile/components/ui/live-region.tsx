import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Announcement, type AnnouncementProps } from './announcement';

// Android would read the region as well as the announcement.
const LIVE = Platform.select({ web: { 'aria-live': 'polite' } as const });

/** Screen readers tell of changes here: a browser reads the children, and a phone `message`. */
export function LiveRegion({
  message,
  children,
  ...rest
}: ViewProps & AnnouncementProps): ReactNode {
  return (
    <View {...LIVE} {...rest}>
      {children}
      <Announcement message={message} role={rest.role} />
    </View>
  );
}
