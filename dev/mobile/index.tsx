import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { Services } from '@/services';
import { DevApp } from './DevApp';
import { getDevRelayUrl } from './relay-url';

// Each set is loaded on demand, because Sotto's native modules throw when imported in a browser.
async function createDevServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/create-browser-services');
    return createBrowserServices(getDevRelayUrl());
  }
  const { createPhoneServices } = await import('./create-phone-services');
  return createPhoneServices(getDevRelayUrl());
}

const servicesPromise = createDevServices();

registerRootComponent(() => <DevApp servicesPromise={servicesPromise} />);
