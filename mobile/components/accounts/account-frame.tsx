import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuestTapNote } from '@/components/reactions/guest-tap-note';
import { BrandMark } from '@/components/ui/brand-mark';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/scales';

type AccountFrameProps = {
  title: string;
  heading: string;
  lead: string;
  backTo: string;
  children: ReactNode;
};

export function AccountFrame(props: AccountFrameProps): ReactNode {
  return (
    <Screen title={props.title} backTo={props.backTo}>
      <View style={styles.column}>
        <View style={styles.introduction}>
          <BrandMark size={SIZE.target} />
          <Text variant="topicTitle" color="accent" heading={2}>
            {props.heading}
          </Text>
          <Text color="muted" aria-live="polite">
            {props.lead}
          </Text>
        </View>
        <GuestTapNote />
        {props.children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: SIZE.dialog, gap: SPACE.lg },
  introduction: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
