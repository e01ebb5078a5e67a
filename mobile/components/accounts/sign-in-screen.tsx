import type { Credentials, LinkPurpose, LinkRequest } from '@opinion-spectrum/contract';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FormField } from '@/components/ui/form-field';
import { PublicationLinks } from '@/components/ui/publication-links';
import { requestEmailLink, signInWithPassword, useEmailSignIn } from '@/hooks/accounts/use-sign-in';
import { schemaResolver, showRefusal } from '@/lib/ui/forms';
import { currentSession, useUser } from '@/stores/accounts/session';
import { leaveSignIn, pendingReturn, returnFromSignIn } from '@/stores/accounts/sign-in-return';

import { AccountFrame } from './account-frame';
import { CheckEmail } from './check-email';
import { PasswordField } from './password-field';
import { offersPassword, PasswordOffer } from './password-offer';

const WAYS = {
  signIn: {
    heading: 'Have your say',
    lead: 'Sign in to react, then see where others stand.',
    submit: 'Sign in',
    resolver: schemaResolver((schemas) => schemas.signInSchema),
  },
  signUp: {
    heading: 'Create your account',
    lead: 'All it takes is an address. Other readers and editors see only totals.',
    submit: 'Create account',
    resolver: schemaResolver((schemas) => schemas.signUpSchema),
  },
};

/** Leads back once there is a session, even one begun by a link in another browser tab. */
function useReturnWhenSignedIn(path: string, { isPaused }: { isPaused: boolean }): void {
  const isSignedIn = useUser() !== null;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSignedIn && isFocused && !isPaused) returnFromSignIn(path);
  }, [isSignedIn, isFocused, isPaused, path]);

  useEffect(
    () => () => {
      if (!currentSession()) leaveSignIn();
    },
    [],
  );
}

export function SignInScreen(): ReactNode {
  const [origin] = useState(pendingReturn);
  const byCode = useEmailSignIn();
  const showsPasswordOffer = offersPassword(byCode.data);
  useReturnWhenSignedIn(origin.path, { isPaused: byCode.isPending || showsPasswordOffer });

  const [isNew, setNew] = useState(false);
  const way = isNew ? WAYS.signUp : WAYS.signIn;
  const form = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    resolver: way.resolver,
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [link, setLink] = useState<LinkRequest | null>(null);
  const [isMailing, setMailing] = useState(false);

  const submit = form.handleSubmit((credentials) =>
    signInWithPassword(isNew ? 'sign-up' : 'sign-in', credentials).catch((error: unknown) =>
      showRefusal(error, form),
    ),
  );

  async function mailLink(purpose: LinkPurpose): Promise<void> {
    if (isMailing) return;
    form.clearErrors();
    const request = { email: form.getValues('email').trim(), purpose };
    setMailing(true);
    await requestEmailLink(request).then(
      () => setLink(request),
      (error: unknown) => showRefusal(error, form),
    );
    setMailing(false);
  }

  function switchWay(): void {
    form.clearErrors();
    setNew(!isNew);
  }

  if (byCode.data && showsPasswordOffer)
    return <PasswordOffer session={byCode.data} returnTo={origin.path} />;
  if (link)
    return (
      <CheckEmail request={link} onCode={byCode.mutateAsync} onStartOver={() => setLink(null)} />
    );

  return (
    <AccountFrame
      title="Sign in"
      heading={way.heading}
      lead={(!isNew && origin.reason) || way.lead}
      backTo="/"
    >
      <FormField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={isNew}
        onSubmitEditing={() => void submit()}
      />
      <ErrorText message={errors.root?.message} />
      <Button label={way.submit} busy={isSubmitting} onPress={() => void submit()} />
      <Button
        label="Email me a link"
        kind="secondary"
        icon="mail"
        busy={isMailing}
        onPress={() => void mailLink('sign_in')}
      />
      <View style={styles.others}>
        <Button
          label={isNew ? 'I have an account' : 'Create an account'}
          kind="quiet"
          compact
          onPress={switchWay}
        />
        {!isNew && (
          <Button
            label="Forgot password"
            kind="quiet"
            compact
            onPress={() => void mailLink('new_password')}
          />
        )}
      </View>
      <PublicationLinks />
    </AccountFrame>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
