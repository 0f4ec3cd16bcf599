import type { Assistant } from '@weather/assistant';
import type { AirReport, ForecastSnapshot, WarningReport } from '@weather/core';
import type { Mailer } from '../../platform/mail/mailer';
import type { Reports } from '../../platform/providers/asker';
import type { PlaceDirectory } from '../places';
import type { PushSender } from '../push';
import type { SummarySettings } from './settings';

export interface SummaryNeeds {
  settings: SummarySettings;
  places: PlaceDirectory;
  forecasts: Reports<ForecastSnapshot>;
  warnings: Reports<WarningReport>;
  air: Reports<AirReport>;
  assistant: Assistant;
  pushSender: PushSender;
  mailer: Mailer | undefined;
}
