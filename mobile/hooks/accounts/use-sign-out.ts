import { signedOut, signOutWarnings } from '@/lib/accounts/account-events';
import { askToConfirm } from '@/stores/ui/confirmation';
import { showMessage } from '@/stores/ui/messages';
import { retireToken } from '@/stores/accounts/retired-tokens';
import { currentSession, setSession } from '@/stores/accounts/session';

/** Asks first, then leaves at once. If the server can't be told now, it is told on reconnecting. */
export async function confirmSignOut(userId: string): Promise<void> {
  const warnings = signOutWarnings.call(userId).filter(Boolean);
  const confirmed = await askToConfirm({
    title: 'Sign out?',
    message: warnings.join(' ') || 'You can keep reading as a guest.',
    confirmLabel: warnings.length > 0 ? 'Sign out anyway' : 'Sign out',
    destructive: warnings.length > 0,
  });
  const session = currentSession();
  if (!confirmed || session?.user.id !== userId) return;
  void retireToken(session.token);
  setSession(null);
  signedOut.call(userId);
  showMessage('You are signed out.');
}
