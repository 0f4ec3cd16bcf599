import { LANGS } from '@weather/core';
import { assistantLanguages } from '@weather/languages/assistant/all';
import { describe, expect, test } from 'vitest';
import { sampleChat } from '../../../test/sample-chat';

const chat = sampleChat();
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

describe.each(LANGS)('in %s', (lang) => {
  const { terms, replies } = assistantLanguages[lang];

  test('each example is read as it says, and answered in the language', async () => {
    const { examples } = await import(`../../../../../packages/languages/src/${lang}/assistant/examples.ts`);
    for (const [question, reading] of Object.entries(examples)) {
      expect.soft(await chat.readingOf(question, { lang }), question).toBe(reading);
      expect.soft((await chat.ask(question, { lang })).lang, question).toBe(lang);
    }
  });

  test('each suggestion means what the English one does', async () => {
    const english = assistantLanguages.en.replies.suggestions;
    for (const name of Object.keys(english)) {
      const read = (suggestions, fields?) =>
        chat.assistant.understand(chat.requestOf([suggestions.weatherTomorrow, suggestions[name]], fields));
      const readingOf = (suggestions, fields?) =>
        chat.readingOf([suggestions.weatherTomorrow, suggestions[name]], fields);
      expect
        .soft(
          (await readingOf(replies.suggestions, { lang })).replace(':howMuch', '').replace('22:00-', '18:00-'),
          name,
        )
        .toBe(await readingOf(english));
      expect
        .soft(read(replies.suggestions, { lang }), name)
        .toMatchObject({ isWhole: true, language: { terms: { lang } } });
    }
  });

  test('the days that its own replies name are understood', async () => {
    const readingAfter = (time) => chat.readingOf([replies.suggestions.weatherTomorrow, time], { lang });
    for (const [index, weekday] of replies.time.weekdays.entries())
      expect.soft(await readingAfter(weekday), weekday).toBe(`weather ${WEEKDAYS[index]}`);
    for (const [index, month] of terms.months.entries())
      expect
        .soft(await readingAfter(terms.dayAndMonth(13, month)), month)
        .toBe(index === 4 ? 'weather Thu' : 'out_of_range');
  });
});
