import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/platform/device-services';

registerApp(createDeviceServices());
