import * as v from 'valibot';
import { AirReportSchema } from '../schemas/air';
import { positionQuery } from '../schemas/fields';
import { ForecastSnapshotSchema } from '../schemas/forecast';
import { NowcastSchema } from '../schemas/nowcast';
import { WarningReportSchema } from '../schemas/warnings';
import { defineRoutes } from './route';

const atPosition = { method: 'GET', access: 'anonymous', query: v.object(positionQuery) } as const;

export const weatherRoutes = defineRoutes({
  forecast: { ...atPosition, path: '/forecast', summary: 'The seven-day forecast', response: ForecastSnapshotSchema },
  nowcast: { ...atPosition, path: '/nowcast', summary: 'Rain by the quarter hour', response: NowcastSchema },
  warnings: { ...atPosition, path: '/warnings', summary: 'Official warnings', response: WarningReportSchema },
  air: { ...atPosition, path: '/air', summary: 'Air quality and pollen', response: AirReportSchema },
});
