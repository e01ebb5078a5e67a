import type { Settings } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { useChangeSettings } from '@/hooks/settings/use-settings';

import { ChangeError } from './change-error';
import { NewsletterCodeForm } from './newsletter-code-form';
import { SettingsGroup } from './settings-group';

const HINTS = {
  off: 'Each new debate by email: the facts, then the four opinions',
  pending: 'Pending until you enter the code',
  subscribed: 'Subscribed',
};

function stateOf({ newsletter, newsletterConfirmedAt }: Settings): keyof typeof HINTS {
  if (!newsletter) return 'off';
  return newsletterConfirmedAt ? 'subscribed' : 'pending';
}

export function NewsletterGroup(props: { settings: Settings; email: string }): ReactNode {
  const change = useChangeSettings();
  const state = stateOf(props.settings);
  return (
    <SettingsGroup title="Email">
      <SwitchRow
        label="Newsletter"
        hint={HINTS[state]}
        value={state !== 'off'}
        onChange={(newsletter) => change.mutate({ newsletter })}
      />
      {state === 'pending' && !change.isPending && <NewsletterCodeForm email={props.email} />}
      {change.error && <ChangeError change={change} />}
    </SettingsGroup>
  );
}
