import { type Opinion, spectrumPath, type Topic } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconSource } from '@/constants/glyphs';
import { RADIUS, SPACE } from '@/constants/scales';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';
import { sharePage } from '@/hooks/ui/share-page';
import { themedStyles } from '@/hooks/ui/use-theme';
import { setArgumentFirst, useSpectrumPreferences } from '@/stores/spectrum/spectrum-preferences';

import { FlagForm } from './flag-form';
import { PlacementGuide } from './placement-guide';

const TITLES = { menu: 'More', flag: 'Flag this opinion', placement: 'How we place opinions' };

type MoreSheetProps = { topic: Topic; opinion: Opinion; onClose: () => void };

/** Its pages share one sheet, since iOS cannot open a second while the first is closing. */
export function MoreSheet({ topic, opinion, onClose }: MoreSheetProps): ReactNode {
  const styles = useStyles();
  const [page, setPage] = useState<keyof typeof TITLES>('menu');
  const argumentFirst = useSpectrumPreferences((preferences) => preferences.argumentFirst);
  const { hide } = useHiddenSources(topic);

  function share(): void {
    void sharePage(hide(opinion.headline), spectrumPath(topic.id, opinion.position)).then(onClose);
  }

  return (
    <Sheet visible title={TITLES[page]} onClose={onClose}>
      {page === 'menu' && (
        <>
          <Card style={styles.setting}>
            <SwitchRow
              label="Argument first"
              hint="Hide who wrote each piece until you react."
              value={argumentFirst}
              onChange={setArgumentFirst}
            />
          </Card>
          <MoreRow icon="share" label="Share this opinion" onPress={share} />
          <MoreRow icon="flag" label={TITLES.flag} onPress={() => setPage('flag')} />
          <MoreRow icon="info" label={TITLES.placement} onPress={() => setPage('placement')} />
        </>
      )}
      {page === 'flag' && <FlagForm ends={topic} opinion={opinion} onClose={onClose} />}
      {page === 'placement' && <PlacementGuide ends={topic} />}
    </Sheet>
  );
}

type MoreRowProps = { icon: IconSource; label: string; onPress: () => void };

function MoreRow({ icon, label, onPress }: MoreRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <View style={styles.tile}>
        <Icon source={icon} color="accent" />
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Icon source="chevronRight" color="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  setting: { paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tile: { padding: SPACE.sm, borderRadius: RADIUS.tile, backgroundColor: colors.accentSoft },
  label: { flex: 1 },
}));
