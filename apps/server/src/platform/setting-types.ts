import * as v from 'valibot';

export const urlSetting = (...protocols: string[]) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol.slice(0, -1)),
      `must be an address that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`,
    ),
  );

/** An http or https address, without its last slash. */
export const originSetting = v.pipe(
  urlSetting('https', 'http'),
  v.transform((text) => text.replace(/\/+$/, '')),
);

export const wholeNumberSetting = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  v.pipe(
    v.string(),
    v.digits('must be a whole number'),
    v.transform(Number),
    v.minValue(least, `must be at least ${least}`),
    v.maxValue(most, `must be at most ${most}`),
  );

export const portSetting = wholeNumberSetting(0, 65_535);

/** Items parted by commas or spaces. `none` is the empty list. */
export const listSetting = <Item extends v.GenericSchema<string, unknown>>(item: Item) =>
  v.pipe(
    v.string(),
    v.transform((text): v.InferInput<Item>[] =>
      text.toLowerCase() === 'none' ? [] : text.split(/[\s,]+/).filter(Boolean),
    ),
    v.array(item),
  );
