import { use, useEffect, useReducer, type ReactElement } from 'react';

import type { Services } from '@/services';
import { AppRoot } from '@/shell/AppRoot';
import { loadSampleDiary } from './panel/dev-actions';
import { DevPanel } from './panel/DevPanel';
import { PhoneFrame } from './PhoneFrame';

export function DevApp({ servicesPromise }: { servicesPromise: Promise<Services> }): ReactElement {
  const services = use(servicesPromise);
  const [launchCount, relaunch] = useReducer((count: number) => count + 1, 0);

  // The browser tests load the sample diary and inject device faults through this global.
  useEffect(() => {
    Object.assign(globalThis, { sottoDev: { services, relaunch, loadSampleDiary } });
  }, [services]);

  return (
    <PhoneFrame panel={<DevPanel services={services} onRelaunch={relaunch} />}>
      <AppRoot key={launchCount} services={services} />
    </PhoneFrame>
  );
}
