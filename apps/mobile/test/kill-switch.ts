import type { Services } from '@/services';

const NEVER_SETTLES = new Promise<never>(() => undefined);

/** The calls that change something outside the app. A kill can fall between any two of them. */
const EFFECT_METHODS =
  /^(set|remove|delete|adopt|write|replace|rename|purchase|finish|request$|cancel|schedule)/;

/** Ends a process as the system does: from the kill on, no service call takes effect or returns. */
export class KillSwitch {
  isKilled = false;
  private remainingEffectCount = Infinity;

  kill() {
    this.isKilled = true;
  }

  /** Lets `effectCount` more effects happen. The last one's caller never hears back. */
  killAfterEffects(effectCount: number) {
    this.remainingEffectCount = effectCount;
  }

  guardServices<Phone extends Services>(phone: Phone): Phone {
    const guardedEntries = Object.entries(phone).map(([name, service]) => {
      const isGuarded = !['config', 'network', 'system', 'useRecorder', 'usePlayer'].includes(name);
      return [name, isGuarded ? this.guardService(service) : service];
    });
    return Object.fromEntries(guardedEntries);
  }

  private guardService(service: object) {
    return new Proxy(service, {
      get: (target, name) => {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]) => {
          if (this.isKilled) return NEVER_SETTLES;
          const result = member.apply(target, parameters);
          if (EFFECT_METHODS.test(String(name))) this.remainingEffectCount -= 1;
          if (this.remainingEffectCount <= 0) this.kill();
          if (!(result instanceof Promise)) return result;
          return result.finally(() => (this.isKilled ? NEVER_SETTLES : undefined));
        };
      },
    });
  }
}
