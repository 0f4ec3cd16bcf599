import type { PushPlatform } from '@weather/core';
import type { Push, PushPermission } from '../src/services/push';

/** A device with a made-up token, whose pushes the dev server shows in its inbox. Tests steer it by its fields. */
export function createFakePush(platform: PushPlatform, standing: PushPermission = 'granted') {
  const tokenWatchers = new Set<() => void>();
  const tapWatchers = new Set<(data: unknown) => void>();
  const unheardTaps: unknown[] = [];

  const fake = {
    platform,
    standing,
    /** What the user says when asked. */
    answer: 'granted' as PushPermission,
    token: Math.random().toString(16).slice(2),
    permission: async () => fake.standing,
    async requestPermission() {
      if (fake.standing === 'unasked') fake.standing = fake.answer;
      return fake.standing;
    },
    target: async () => ({ platform, token: fake.token, sandbox: false }),
    watchToken(onChange: () => void) {
      tokenWatchers.add(onChange);
      return () => void tokenWatchers.delete(onChange);
    },
    watchTaps(onTap: (data: unknown) => void) {
      tapWatchers.add(onTap);
      for (const data of unheardTaps.splice(0)) onTap(data);
      return () => void tapWatchers.delete(onTap);
    },
    changeToken(token: string) {
      fake.token = token;
      for (const onChange of tokenWatchers) onChange();
    },
    tap(data: unknown) {
      if (tapWatchers.size === 0) unheardTaps.push(data);
      for (const onTap of tapWatchers) onTap(data);
    },
  };
  return fake satisfies Push;
}
