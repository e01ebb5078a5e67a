import { type Topic, WORDING } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QuickFacts } from '@/components/topics/quick-facts';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZE, SPACE } from '@/constants/scales';
import { setArgumentFirst, useSpectrumPreferences } from '@/stores/spectrum/spectrum-preferences';

/** Below this height the title gives up some room to the opinion. */
const SHORT_WINDOW = 700;
/** A switch's row would otherwise take a whole line. */
const SWITCH_LABEL_WIDTH = 130;

/** What is being debated, with the facts one tap away and the Argument first switch. */
export function TopicHeading({ topic }: { topic: Topic }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW;
  const argumentFirst = useSpectrumPreferences((preferences) => preferences.argumentFirst);
  const [showsFacts, setShowsFacts] = useState(false);

  return (
    <View>
      <Text variant={isShort ? 'section' : 'cardTitle'} color="accent" heading={2}>
        {topic.title}
      </Text>
      <View style={styles.tools}>
        <Touchable
          label={WORDING.quickFacts}
          onPress={() => setShowsFacts(true)}
          style={styles.facts}
        >
          <Text variant="label" color="accent">
            {WORDING.quickFacts}
          </Text>
          <Icon source="chevronRight" color="accent" />
        </Touchable>
        <SwitchRow
          label="Argument first"
          value={argumentFirst}
          onChange={setArgumentFirst}
          style={[styles.switch, { flexBasis: SWITCH_LABEL_WIDTH * fontScale + SIZE.toggle.width }]}
        />
      </View>
      <Sheet visible={showsFacts} title={WORDING.quickFacts} onClose={() => setShowsFacts(false)}>
        <QuickFacts facts={topic.facts} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  facts: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  switch: { gap: SPACE.sm, minWidth: 'auto', maxWidth: '100%' },
});
