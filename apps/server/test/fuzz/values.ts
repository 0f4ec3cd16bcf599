import fc from 'fast-check';

/** Texts that pass for ids, times, addresses and the like, the ordinary beside the barely possible. */
export const PLAUSIBLE_TEXTS = [
  ...['2759794', '5128581', '2193733', '0', '000000001', '999999999'],
  ...['52.37', '4.89', '40.71', '-74.01', '90', '-90', '180', '-180', '-0', '+1', '.5', `0.${'0'.repeat(400)}1`],
  ...['en', 'zh-Hant-TW', 'es_MX', 'AR', 'tlh', 'Europe/Amsterdam', 'Pacific/Kiritimati', 'Mars/Olympus'],
  ...['07:00', '0:00', '23:59', '٠٧:٣٠', '123456', '１２３ ４５６', 'reader@example.com', ' Ａ@例子。中国 '],
  ...['2027-05-10', '2027-02-31', '0000-01-01', '9999-12-31'],
  ...['2027-05-10T09:20:00+01:00', '2027-02-31T24:00Z', '1969-12-31T23:59:59.999999999Z'],
  ...['0000-01-01T00:00+23:59', '9999-12-31T23:59:59-23:59'],
  ...['00000000-0000-0000-0000-000000000000', '8F14E45F-CEEA-467F-A8F0-5A0C1D2B3E4F', 'ab'.repeat(32), 'e30', 'bnVsbA'],
  ...['http://localhost/', '{"endpoint":1}', 'null'],
  ...[
    'Will it rain tomorrow?',
    'How windy is it in Oslo this weekend?',
    'When is sunset?',
    '明天几点最热',
    'هل ستمطر؟',
  ],
];

const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202e', '\r\nx: y', '%', '..', '\\', "'; --", '<b>', '$&'],
  ...['__proto__', 'constructor', 'toString', 'NaN', '1e999', '9'.repeat(400), 'ﷺ'.repeat(60), 'a '.repeat(2500)],
];

export const ODD_NUMBERS = [0, -1, 0.5, 1.5, 5e-324, 2 ** 31, 2 ** 53, 1e21, Number.MAX_VALUE, -Number.MAX_VALUE];

export const anyText = fc.oneof(
  fc.constantFrom(...PLAUSIBLE_TEXTS),
  fc.constantFrom(...ODD_TEXTS),
  fc.string({ unit: 'binary' }),
);

export const garbage = fc.oneof(
  anyText,
  fc.constantFrom(...ODD_NUMBERS),
  fc.constantFrom(undefined, null, true, [], {}, [null], { length: 1e9 }),
  fc.jsonValue({ maxDepth: 2 }),
);

export const misspelt = (text) =>
  fc
    .tuple(fc.nat(text.length), fc.nat(3), fc.stringMatching(/^[\w-]{0,3}$/))
    .map(([start, length, noise]) => text.slice(0, start) + noise + text.slice(start + length));
