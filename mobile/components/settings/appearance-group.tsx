import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioChip } from '@/components/ui/chip';
import { SPACE } from '@/constants/scales';
import type { Appearance } from '@/constants/appearance';
import { useAppearanceStore } from '@/stores/settings/appearance';

import { SettingsGroup } from './settings-group';

const OPTIONS: { appearance: Appearance; label: string }[] = [
  { appearance: 'system', label: 'System' },
  { appearance: 'light', label: 'Light' },
  { appearance: 'dark', label: 'Dark' },
];

export function AppearanceGroup(): ReactNode {
  const chosen = useAppearanceStore((state) => state.appearance);
  return (
    <SettingsGroup title="Appearance">
      <View role="radiogroup" aria-label="Appearance" style={styles.options}>
        {OPTIONS.map(({ appearance, label }) => (
          <RadioChip
            key={appearance}
            label={label}
            selected={appearance === chosen}
            onPress={() => useAppearanceStore.setState({ appearance })}
          />
        ))}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingVertical: SPACE.xs },
});
