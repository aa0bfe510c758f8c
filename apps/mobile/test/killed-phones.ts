import { openRuntime, type Runtime } from '@/runtime/open-runtime';
import type { FakePhone } from './fake-phone';
import { KillSwitch } from './kill-switch';

/** Returns one phone for each effect of `task`, on which the app was killed after that effect. */
export async function collectKilledPhones(
  createPhone: () => Promise<FakePhone>,
  task: (runtime: Runtime) => Promise<unknown>,
) {
  const killedPhones: FakePhone[] = [];
  for (;;) {
    const phone = await createPhone();
    const killSwitch = new KillSwitch();
    const runtime = await openRuntime(killSwitch.guardServices(phone));
    killSwitch.killAfterEffects(killedPhones.length + 1);

    // The fakes settle in microtasks, so by the next task `task` has either ended or been killed.
    await Promise.race([task(runtime), new Promise((resolve) => setImmediate(resolve))]);
    if (killSwitch.isKilled) killedPhones.push(phone);
    else if (killedPhones.length > 0) return killedPhones;
    else throw new Error('The task had no effect after which it could be killed');
  }
}
