import { createDeviceStore } from '@/stores/device-store';

export const useIntroduction = createDeviceStore('introduction', { isDismissed: false });

export function dismissIntroduction(): void {
  useIntroduction.setState({ isDismissed: true });
}
