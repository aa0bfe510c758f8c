import { registerRootComponent } from 'expo';

import { readRelayUrl } from '@/device/app-config';
import { createDeviceServices } from '@/device/create-device-services';
import { AppRoot } from '@/shell/AppRoot';

const services = createDeviceServices(readRelayUrl());

registerRootComponent(() => <AppRoot services={services} />);
