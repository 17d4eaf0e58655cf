import { registerApp } from '@/register-app';
import { showToast } from '@/components/toast';
import { createDeviceServices } from '@/platform/device-services';
import { registerServiceWorker } from '@/platform/service-worker';

registerApp(createDeviceServices());
registerServiceWorker((activateRelease) =>
  showToast('A new version of Waypact is ready.', { label: 'Update', onPress: activateRelease }),
);
