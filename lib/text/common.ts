import type { TFunction } from 'i18next';

import type { BenefitType } from '@/engine/benefits';
import { getKoreanDate, getKoreanTime } from '@/engine/calendar';
import type { Citation } from '@/engine/rules/schema';
import { selectPackText } from '@/lib/i18n';

/** A label and its formatted value. */
export interface Figure {
  label: string;
  caption?: string;
  value: string;
  isTotal?: boolean;
}

/** The figure as one sentence for screen readers. */
export function describeFigure({ label, caption, value }: Figure): string {
  return `${caption ? `${label}, ${caption}` : label}: ${value}`;
}

/** A rule in one plain sentence, with the household's own figures. */
export interface Explanation {
  sentence: string;
  figures: Figure[];
}

/** A null `amount` is one that the user does not know. */
export function describeAmount(amount: number | null, t: TFunction): string {
  return amount === null ? t('amount.unknownValue') : t('format.won', { amount });
}

/** Formats `[label, amount]` pairs and leaves out those whose amount is 0. */
export function listNonZeroFigures(entries: [string, number | null][], t: TFunction): Figure[] {
  return entries
    .filter(([, amount]) => amount !== 0)
    .map(([label, amount]) => ({ label, value: describeAmount(amount, t) }));
}

export function describeBenefits(types: BenefitType[], t: TFunction): string {
  const shortNames = types.map((type) => t(`benefit.short.${type}`));
  const lastTwo = shortNames.slice(-2).join(t('benefit.lastSeparator'));
  const names = [...shortNames.slice(0, -2), lastTwo].join(t('benefit.separator'));
  return t('benefit.list', { names, count: types.length });
}

export function describeTimestamp(timestamp: string, t: TFunction): string {
  const instant = new Date(timestamp);
  return t('format.dateTime', { date: getKoreanDate(instant), time: getKoreanTime(instant) });
}

export function describeCitation({ source, sourceEn, sourceYear }: Citation, t: TFunction): string {
  return t('rule.citation', { source: selectPackText(source, sourceEn, t), year: sourceYear });
}

export function describeCitations(citations: Citation[], t: TFunction): string {
  return citations.map((citation) => describeCitation(citation, t)).join('; ');
}
