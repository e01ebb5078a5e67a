import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { StateCard } from '@/components/ui/state-card';
import { useUser } from '@/stores/accounts/session';
import { requestSignIn } from '@/stores/accounts/sign-in-return';

const signIn = (): void => requestSignIn({ reason: 'Sign in to use the editor.' });

/**
 * Shows its children to editors. When a sign-in expires they stay mounted out of sight, so that
 * the same editor comes back to what they had typed.
 */
export function EditorsOnly({ children }: { children: ReactNode }): ReactNode {
  const user = useUser();
  const isFocused = useIsFocused();
  const isEditor = user?.role === 'editor';

  const [admittedId, setAdmittedId] = useState<string | null>(null);
  const editorId = isEditor ? user.id : null;
  if (user && admittedId !== editorId) setAdmittedId(editorId);

  // Opens Sign-in only once, or going back from it would reopen it.
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!isFocused || hasAsked.current) return;
    hasAsked.current = true;
    if (!user) signIn();
  }, [isFocused, user]);

  return (
    <>
      {admittedId && (
        <View key={admittedId} style={isEditor ? styles.shown : styles.hidden}>
          {children}
        </View>
      )}
      {!isEditor && (
        <Screen title="Editor" backTo="/">
          <StateCard
            icon="lock"
            title="For editors only"
            message="An editor's address is listed on the server, and proven by signing in with an email link."
            action={
              user
                ? { label: "Go to today's topic", onPress: () => router.dismissTo('/') }
                : { label: 'Sign in', onPress: signIn }
            }
          />
        </Screen>
      )}
    </>
  );
}

export function forEditors(EditorScreen: () => ReactNode): () => ReactNode {
  return function GuardedScreen() {
    return (
      <EditorsOnly>
        <EditorScreen />
      </EditorsOnly>
    );
  };
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
