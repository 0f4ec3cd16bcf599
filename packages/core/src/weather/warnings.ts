import { type Lang, matchLang } from '../lang';
import { SEVERITIES, type Warning, type WarningReport } from '../schemas/warnings';
import { MINUTE } from '../time';
import { ageOf } from './days';

const ALL_CLEAR_LASTS_MS = 30 * MINUTE;

export const warningEnd = ({ endsAt, expiresAt }: Warning) => Date.parse(endsAt ?? expiresAt);

/** Warnings in force at some time in the span, the gravest first. With no end, all that are not over. */
export const warningsBetween = (warnings: readonly Warning[], from: number, to = Number.POSITIVE_INFINITY) =>
  warnings
    .filter((warning) => Date.parse(warning.startsAt) < to && warningEnd(warning) > from)
    .sort(
      (a, b) =>
        SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
        Date.parse(a.startsAt) - Date.parse(b.startsAt),
    );

/** Only a recent reply from a feed that covers the place can say that there are no warnings. */
export const canGiveAllClear = (report: WarningReport, now: number) =>
  report.covered && ageOf(report, now) <= ALL_CLEAR_LASTS_MS;

/** Some issuers break their lines for a teleprinter. Paragraphs, short lines and list items keep theirs. */
const unwrap = (text: string | null) => text?.replace(/^(.{45,})\r?\n(?=[^\s*•-])/gm, '$1 ') ?? null;

/** A warning as it is shown: in the reader's language if its issuer wrote it in that. */
export function warningIn(lang: Lang, warning: Warning): Warning {
  const text = [warning, ...(warning.translations ?? [])].find((one) => matchLang(one.lang) === lang) ?? warning;
  return { ...warning, ...text, description: unwrap(text.description), instruction: unwrap(text.instruction) };
}
