import { WarningReportSchema, warningEnd, warningIn } from '@weather/core';
import * as v from 'valibot';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startProviderApp } from '../apps/server/test/weather/provider-app';
import { NEW_YORK } from '../apps/server/test/weather/towns';
import { readRecording, recordingsLike } from './recordings';

let app;
beforeEach(async () => {
  app = await startProviderApp();
});
afterEach(() => app.close());

const wordsOf = (text) => text.trim().split(/\s+/);

test.each(recordingsLike(/^nws-/))("%s gives each alert in its issuer's words, until its end", async (name) => {
  const reply = readRecording(name);
  app.clock.set(reply.updated);
  app.answers.nws = () => reply;
  const { covered, warnings } = v.parse(WarningReportSchema, await app.read('warnings', NEW_YORK));

  expect([covered, warnings.length]).toEqual([true, reply.features.length]);
  for (const { properties: alert } of reply.features) {
    const warning = warnings.find(({ id }) => id === alert.id);
    expect(warning).toMatchObject({
      event: alert.event,
      issuer: alert.senderName,
      kind: /Heat/.test(alert.event) ? 'heat' : 'other',
    });
    expect(wordsOf(warningIn('en', warning).description)).toEqual(wordsOf(alert.description));
    expect(warningEnd(warning)).toBe(Date.parse(alert.ends ?? alert.expires));
    expect(warning.startsAt).toMatch(/-04:00$/);
  }
});
