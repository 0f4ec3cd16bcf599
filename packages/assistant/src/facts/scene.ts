import type { AirReport, Nowcast, Place, WarningReport } from '@weather/core';
import type { Calendar } from '../spans/calendar';
import type { Span } from '../spans/span';

/** All that is known of one place. A report that is missing could not be had, or was not needed. */
export interface Scene {
  place: Place;
  calendar: Calendar;
  warnings?: WarningReport;
  air?: AirReport;
  nowcast?: Nowcast;
}

/** A span at a place. */
export interface Side {
  span: Span;
  scene: Scene;
}
