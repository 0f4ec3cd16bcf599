import { loadDirectory } from '../src/features/places';
import { timeIn } from '../src/platform/zones';

const GOLDEN_ANGLE = 137.5;

/** Towns spread over the globe, the same at every call. */
export function scatteredTowns(count) {
  const directory = loadDirectory();
  const towns = new Map();
  for (let step = 0; towns.size < count; step++) {
    const { id } = directory.nearest(
      { lat: ((step * 7.3) % 110) - 45, lon: ((step * GOLDEN_ANGLE) % 360) - 180 },
      'en',
    );
    towns.set(id, directory.byId(id, 'en'));
  }
  return [...towns.values()];
}

/**
 * Stores `count` readers, each with one schedule that is due at `dueAt`, dealt out over the towns, the carriers,
 * four languages and both units. Reader `n` is `n@example.com`, or has the push token `n` in hexadecimal, which for
 * a browser stands in place of the `#` in `webToken`. A third of those who read by push have an account.
 */
export async function storeManySchedules(pool, { count, towns, dueAt, carriers, webToken = '#' }) {
  const localTimes = towns.map(({ timezone }) => timeIn(timezone, dueAt).slice(11, 16));
  await pool.query(
    `with readers as materialized (
      select n, carrier, town, gen_random_uuid() as device_id,
        case when carrier = 'email' or n / 7 % 3 = 0 then gen_random_uuid() end as user_id
      from generate_series(1, $1::int) n,
        lateral (select ($2::text[])[n % cardinality($2) + 1], abs(hashint4(n) % cardinality($3::text[])) + 1) dealt (carrier, town)
    ), new_accounts as (
      insert into accounts (id, email, created_at)
      select user_id, n || '@example.com', now() from readers where user_id is not null
    ), new_devices as (
      insert into devices (id, user_id, signed_in_at, expires_at)
      select device_id, user_id, now(), case when user_id is not null then now() + '1 day' end from readers
    ), new_tokens as (
      insert into push_tokens (device_id, platform, token, sandbox, updated_at)
      select device_id, carrier, replace(case when carrier = 'web' then $7 else '#' end, '#', to_hex(n)), false, now()
      from readers where carrier <> 'email'
    )
    insert into schedules (user_id, guest_id, edited_on, kind, enabled, weekdays, channels, lang, units,
      place_id, timezone, local_time, updated_at, next_at)
    select user_id, case when user_id is null then device_id end, device_id, 'tomorrow', true, '{0,1,2,3,4,5,6}',
      array[case when carrier = 'email' then 'email' else 'push' end],
      (array['en', 'zh', 'es', 'ar'])[n / 5 % 4 + 1], (array['metric', 'imperial'])[n / 11 % 2 + 1],
      towns.id, timezone, local_time, now(), $6
    from readers join unnest($3::text[], $4::text[], $5::text[]) with ordinality towns (id, timezone, local_time, town) using (town)`,
    [
      count,
      carriers,
      towns.map(({ id }) => id),
      towns.map(({ timezone }) => timezone),
      localTimes,
      new Date(dueAt),
      webToken,
    ],
  );
  await pool.query('vacuum analyze accounts, devices, push_tokens, schedules, deliveries');
}
