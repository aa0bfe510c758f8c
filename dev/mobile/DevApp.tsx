import { use, useState, type ReactElement } from 'react';

import type { Services } from '@/services';
import { AppRoot } from '@/shell/AppRoot';
import { DevPanel } from './panel/DevPanel';
import { PhoneFrame } from './PhoneFrame';

export function DevApp({ servicesPromise }: { servicesPromise: Promise<Services> }): ReactElement {
  const services = use(servicesPromise);
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <PhoneFrame
      panel={<DevPanel services={services} onRelaunch={() => setLaunchCount(launchCount + 1)} />}
    >
      <AppRoot key={launchCount} services={services} />
    </PhoneFrame>
  );
}
