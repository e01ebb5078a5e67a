import { onlineManager } from '@tanstack/react-query';

import { deviceStorage } from '@/lib/device/device-storage';
import { queryClient } from '@/lib/api/query-client';
import { setSessionProvider } from '@/lib/api/session-provider';
import { useConfirmationStore } from '@/stores/ui/confirmation';
import { clearDevice } from '@/stores/device-store';
import { useMessageStore } from '@/stores/ui/messages';
import { deviceSession } from '@/stores/accounts/session';
import { trackCurrentPath } from '@/stores/accounts/sign-in-return';

import { serve } from './server';

setSessionProvider(deviceSession);

// Collection timers would outlive the test and keep Jest waiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  jest.clearAllMocks();
  serve({});
  queryClient.clear();
  clearDevice();
  useMessageStore.setState({ waiting: [] });
  useConfirmationStore.setState({ open: null });
  trackCurrentPath('/');
  onlineManager.setOnline(true);
  await deviceStorage.flush();
});
