import type { PushTarget } from '@weather/core';

declare module '../../platform/tables' {
  interface Tables {
    push_tokens: PushTarget & { device_id: string; updated_at: Date };
  }
}
