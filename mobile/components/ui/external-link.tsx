import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/scales';
import type { TypeVariant } from '@/constants/type';
import { openLink } from '@/lib/platform/open-link';
import { showMessage } from '@/stores/ui/messages';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ExternalLinkProps = {
  url: string;
  label: string;
  spokenLabel?: string;
  variant?: TypeVariant;
};

export function ExternalLink(props: ExternalLinkProps): ReactNode {
  const { url, label, spokenLabel = label, variant = 'label' } = props;
  const open = (): void =>
    void openLink(url).catch(() => showMessage("This link can't be opened."));
  return (
    <Touchable role="link" label={spokenLabel} onPress={open} style={styles.link}>
      <Text variant={variant} color="accent">
        {label}
      </Text>
      <Icon source="external" size="sm" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
});
