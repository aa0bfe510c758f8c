/** A Monday. */
export const TODAY = '2027-01-11';

/** Starts Jest's fake clock at 21:00 on `TODAY`. `collectKilledPhones` needs the real `setImmediate`. */
export function installFakeClock() {
  jest.useFakeTimers({ now: new Date(`${TODAY}T21:00:00`), doNotFake: ['setImmediate'] });
}
