import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StateCard } from '@/components/ui/state-card';
import { TextField } from '@/components/ui/text-field';
import { GUTTER, SPACE } from '@/constants/scales';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { useSearchTerm } from '@/hooks/search/use-search';
import { useTabRetap } from '@/hooks/ui/use-tab-retap';

import { Archive } from './archive';
import { SearchResults } from './search-results';

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const term = useSearchTerm(text);
  const isOnline = useIsOnline();
  const field = useRef<TextInput>(null);
  useTabRetap('/search', () => field.current?.focus());

  function clear(): void {
    setText('');
    field.current?.focus();
  }

  return (
    <Screen title="Search" scroll={false}>
      <TextField
        ref={field}
        label="Search topics"
        labelHidden
        placeholder="Search topics"
        icon="search"
        value={text}
        onChangeText={setText}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          text !== '' && <IconButton icon="close" label="Clear" color="muted" onPress={clear} />
        }
        style={styles.field}
      />
      {!term && <Archive />}
      {term && isOnline && <SearchResults key={term} term={term} />}
      {term && !isOnline && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.offline}>
          <StateCard
            icon="offline"
            title="Search needs a connection"
            message="It will carry on by itself when you are back online."
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  offline: { padding: GUTTER, paddingTop: SPACE.xs },
});
