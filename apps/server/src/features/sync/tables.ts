import type { ClockStyle, Lang, Units, WindUnit } from '@weather/core';

declare module '../../platform/tables' {
  interface Tables {
    synced_settings: {
      user_id: string;
      units: Units | null;
      wind_unit: WindUnit | null;
      clock: ClockStyle | null;
      lang: Lang | null;
      active_place_id: string | null;
      updated_at: Date;
    };
    saved_places: { user_id: string; place_id: string; rank: number; removed: boolean; updated_at: Date };
  }
}
