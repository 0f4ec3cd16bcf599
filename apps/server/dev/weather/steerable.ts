import { setTimeout as sleep } from 'node:timers/promises';
import { ProviderError, ProviderTimeout } from '../../src/platform/providers/errors';
import { PROVIDER_DEADLINE_MS } from '../../src/platform/providers/fetch';
import type { ProviderTerms } from '../../src/platform/providers/gate';

/** What every sample source has: it counts its calls, fails on demand, and is back as soon as it is told to be. */
export function steerable<Controls extends object>(name: string, controls: Controls) {
  const initial = { calls: 0, fault: undefined as 'fail' | 'hang' | undefined, ...controls };
  const terms: ProviderTerms = { name, concurrency: 100, quota: { name, limits: [] }, longestRestMs: 0 };
  const source = {
    ...initial,
    terms,
    reset() {
      Object.assign(source, initial);
    },
    async receiveCall() {
      source.calls++;
      if (source.fault === 'fail') throw new ProviderError('The sample source was told to fail');
      if (source.fault !== 'hang') return;
      await sleep(PROVIDER_DEADLINE_MS, undefined, { ref: false });
      throw new ProviderTimeout('The sample source was told to hang');
    },
  };
  return source;
}
