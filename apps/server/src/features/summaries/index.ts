import type { Platform } from '../../platform/platform';
import { createCourier } from './courier';
import { listenForBounces } from './email/bounce-listener';
import { handleUnsubscribing } from './email/unsubscribe';
import type { SummaryNeeds } from './needs';
import { handleSamples } from './samples';
import { createSchedulerJobs } from './scheduler/jobs';
import { handleSchedules } from './schedules/routes';
import { createWriter } from './writer';

export function createSummaries(platform: Platform, needs: SummaryNeeds) {
  const writer = createWriter(platform, needs);
  const courier = createCourier(platform, needs);
  handleSchedules(platform, needs);
  handleSamples(platform, needs, writer, courier);
  handleUnsubscribing(platform);

  const { HOST, BOUNCE_SMTP_PORT } = needs.settings;
  if (BOUNCE_SMTP_PORT !== undefined) listenForBounces(platform, HOST, BOUNCE_SMTP_PORT);

  return { jobs: createSchedulerJobs(platform, needs, writer, courier) };
}
