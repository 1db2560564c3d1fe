import { getBenefitStatus } from '@/engine/assessment/reading';
import { getAppealRoute } from '@/engine/rejection/review';
import type { DecisionReview, Finding, RejectionNotice } from '@/engine/rejection/types';
import { selectCitations } from '@/engine/rules/lookup';
import type { RuleId } from '@/engine/rules/rule-ids';
import { i18n, TRANSLATORS } from '@/lib/i18n';
import type { PrintablePage } from '@/lib/print/page';
import { describeTransferNames } from '@/lib/text/causes';
import { describeCitations, type Figure } from '@/lib/text/common';
import { describeAmountRefs } from '@/lib/text/household';

// An appeal is for the office, so it is Korean whatever the app's language.
const t = TRANSLATORS.ko;
const tPrint = i18n.getFixedT('ko', 'print');

const APPEAL_FONT_SIZE_PT = 10.5;

interface Reason {
  text: string;
  ruleIds: RuleId[];
}

/** Of two car tests, an appeal argues from the one with the lower total, and names it. */
function describeCalculation({ assessment, verdict }: DecisionReview): Reason {
  const { readings, unknowns, householdSize } = assessment;
  const [reading] = [...readings].sort((left, right) => left.recognizedIncome - right.recognizedIncome);
  const { income, threshold, status } = getBenefitStatus(reading, verdict.type);
  const hasTwoReadings = readings.length > 1;
  const sentences: string[] = [
    tPrint('appeal.calculation', {
      income,
      threshold,
      householdSize,
      benefit: t(`benefit.name.${verdict.type}`),
    }),
  ];
  if (hasTwoReadings) sentences.unshift(`${t(`carTest.name.${reading.carTestRuleId}`)},`);
  if (unknowns.length > 0) {
    sentences.push(tPrint('appeal.unknowns', { names: describeAmountRefs(unknowns, t) }));
  } else if (status === 'eligible') {
    sentences.push(tPrint('appeal.withinThreshold'));
  }
  return {
    text: sentences.join(' '),
    ruleIds: hasTwoReadings ? ['THRESHOLD', reading.carTestRuleId] : ['THRESHOLD'],
  };
}

/** States as fact only what the user entered. Everything else is a request to check. */
function describeCause(cause: Finding, review: DecisionReview): Reason {
  // An appeal cites official sources only.
  const ruleIds = cause.ruleIds.filter((ruleId) => ruleId !== 'VEHICLE-CAR-2027');
  if (cause.category === 'publicTransfer' && cause.isSupported) {
    const names = describeTransferNames(cause, t);
    return { text: tPrint('appeal.excludedTransfer', { names, amount: cause.impact }), ruleIds };
  }
  if (cause.category === 'obligation' && review.hasSpecialCircumstance) {
    return { text: tPrint('appeal.specialCircumstance'), ruleIds };
  }
  return { text: tPrint(`appeal.request.${cause.category}`), ruleIds };
}

function toNumberedLines(lines: string[]): string[] {
  return [...new Set(lines)].map((line, index) => `(${index + 1}) ${line}`);
}

/** Writes the editable body of an appeal. */
export function buildAppealText(notice: RejectionNotice, review: DecisionReview): string {
  const { benefit, decisionDate, noticeCategory, noticeDate } = notice;
  const decision: string[] = [
    tPrint('appeal.decision', {
      benefit: benefit ? t(`benefit.name.${benefit}`) : tPrint('appeal.anyBenefit'),
    }),
  ];
  if (decisionDate) decision.push(tPrint('appeal.decisionDate', { date: decisionDate }));
  if (noticeCategory)
    decision.push(tPrint('appeal.noticeCategory', { category: t(`cause.category.${noticeCategory}`) }));

  const reasons = [
    describeCalculation(review),
    ...review.causes.map((cause) => describeCause(cause, review)),
  ].map(
    ({ text, ruleIds }) =>
      `${text}\n${tPrint('appeal.source', { source: describeCitations(selectCitations(review.citations, ruleIds), t) })}`,
  );
  const evidence = review.causes.map(({ category }) => tPrint(`appeal.evidence.${category}`));

  return [
    [tPrint('appeal.heading.decision'), ...decision],
    [tPrint('appeal.heading.receipt'), t('format.date', { date: noticeDate })],
    [tPrint('appeal.heading.purpose'), tPrint('appeal.purpose')],
    [tPrint('appeal.heading.reasons'), ...toNumberedLines(reasons)],
    [tPrint('appeal.heading.evidence'), ...toNumberedLines([tPrint('appeal.noticeCopy'), ...evidence])],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** The name, address and signature are left blank for a pen. */
export function buildAppealPage(text: string, { benefit }: RejectionNotice): PrintablePage {
  const toBlankLine = (field: 'name' | 'address' | 'contact' | 'date' | 'signature'): Figure => ({
    label: tPrint(`appeal.blank.${field}`),
    value: '',
  });
  return {
    title: tPrint('appeal.title'),
    subtitle: tPrint(`appeal.addressee.${getAppealRoute(benefit)}`),
    sections: [
      {
        heading: tPrint('appeal.applicant'),
        figures: (['name', 'address', 'contact'] as const).map(toBlankLine),
      },
      { heading: tPrint('appeal.content'), text, figures: (['date', 'signature'] as const).map(toBlankLine) },
    ],
    footer: tPrint('appeal.footer'),
    fontSizePt: APPEAL_FONT_SIZE_PT,
  };
}
