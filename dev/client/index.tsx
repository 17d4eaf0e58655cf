import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/platform/device-services';

import { fetchDevState } from './dev-api';
import { DevToolbar } from './dev-toolbar';
import { SimulatedLocationSource } from './simulated-location-source';

const location = new SimulatedLocationSource();
void fetchDevState().then(({ startPosition }) => location.setPosition(startPosition));

registerApp({ ...createDeviceServices(), location }, <DevToolbar location={location} />);
