import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function SignInScreen(): ReactNode {
  return <Screen title="Sign in" backTo="/" />;
}
