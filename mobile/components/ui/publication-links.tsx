import { PUBLICATION_PAGES } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/scales';
import { SERVER_URL } from '@/lib/platform/app-settings';

import { ExternalLink } from './external-link';

export function PublicationLinks(): ReactNode {
  return (
    <View style={styles.links}>
      {PUBLICATION_PAGES.map(({ path, title }) => (
        <ExternalLink key={path} url={SERVER_URL + path} label={title} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xl },
});
