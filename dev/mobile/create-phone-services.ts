import { createDeviceServices } from '@/device/create-device-services';
import type { Services } from '@/services';
import { standInStore } from './stand-in-store';

/** A development build uses the phone's real services, except for the store. */
export function createPhoneServices(relayUrl: string): Services {
  return { ...createDeviceServices(relayUrl), billing: standInStore };
}
