import type { Position } from '@weather/core';
import type { AppThunk } from '../../state/types';
import { restoreWeather } from '../../state/weather-cache';
import { type ReportKind, type Reports, reportKey } from '../../state/weather-reports';

/** What the device holds, whatever its age. It asks the server nothing. */
export const savedReport =
  <Kind extends ReportKind>(kind: Kind, position: Position): AppThunk<Promise<Reports[Kind] | undefined>> =>
  async (dispatch, getState) => {
    await dispatch(restoreWeather(position));
    return getState().weather[reportKey(kind, position)]?.data as Reports[Kind] | undefined;
  };
