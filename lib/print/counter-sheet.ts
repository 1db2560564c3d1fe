import { getBenefitStatus } from '@/engine/assessment/reading';
import type { Assessment } from '@/engine/assessment/types';
import type { BenefitVerdict } from '@/engine/assessment/verdict';
import type { IsoDate } from '@/engine/calendar';
import { buildChecklist, type ChecklistSource } from '@/engine/checklist';
import { listCounterQuestions } from '@/engine/counter-questions';
import { evaluateProfile } from '@/engine/evaluate';
import { selectCitations } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';
import { i18n, TRANSLATORS } from '@/lib/i18n';
import { selectOnePageFontSize } from '@/lib/print/font-size';
import type { PageSection, PrintablePage } from '@/lib/print/page';
import { describeCitations } from '@/lib/text/common';
import { describeHousehold, listHouseholdFigures } from '@/lib/text/household';
import { listBreakdownRows, listPaymentRows } from '@/lib/text/result-rows';
import { describeCarTest } from '@/lib/text/vehicles';
import { describeHeadline } from '@/lib/text/verdicts';

// The sheet is for the clerk, so it is Korean whatever the app's language.
const t = TRANSLATORS.ko;
const tPrint = i18n.getFixedT('ko', 'print');

function buildBenefitSection({ readings }: Assessment, verdicts: BenefitVerdict[]): PageSection {
  const figures = verdicts.map(({ type, income, obligation, lacksPupil }) => {
    const remarks: string[] = [t(`verdict.${income}`)];
    if (obligation === 'blocks' || obligation === 'unchecked')
      remarks.push(tPrint(`sheet.obligation.${obligation}`));
    if (lacksPupil) remarks.push(tPrint('sheet.noPupil'));
    const threshold = t('margin.threshold', { amount: getBenefitStatus(readings[0], type).threshold });
    return { label: t(`benefit.name.${type}`), caption: threshold, value: remarks.join(' · ') };
  });
  return {
    heading: tPrint('sheet.benefits'),
    text: `${describeHeadline(verdicts, t)} ${tPrint('sheet.applyForAll')}`,
    figures,
  };
}

function buildBreakdownSections(
  { readings, unknowns }: Assessment,
  verdicts: BenefitVerdict[],
  pack: RulesPack,
): PageSection[] {
  return readings.map((reading) => {
    const payments = listPaymentRows(reading, verdicts, unknowns.length > 0, t).map(({ label, value }) => ({
      label: tPrint('sheet.payment', { name: label }),
      value,
    }));
    const section = { isHalfWidth: true, figures: [...listBreakdownRows(reading, unknowns, t), ...payments] };
    if (readings.length === 1) return { ...section, heading: t('result.breakdown') };

    const note = t('rule.source', {
      source: describeCitations(selectCitations(pack.rules, [reading.carTestRuleId]), t),
    });
    const heading = `${t('result.breakdown')}: ${t(`carTest.name.${reading.carTestRuleId}`)}`;
    return { ...section, heading, items: [{ text: '', note }] };
  });
}

function buildDocumentSection(source: ChecklistSource, pack: RulesPack): PageSection {
  const items = buildChecklist(source, pack).items.map(({ document, checked }) => ({
    text: `${checked ? '■' : '□'} ${document.title}`,
    note: t(`checklist.kind.${document.kind}`),
  }));
  return { heading: tPrint('sheet.documents'), isHalfWidth: true, items };
}

function buildQuestionSection(source: ChecklistSource, assessment: Assessment, pack: RulesPack): PageSection {
  const carTest = describeCarTest(pack.alternativeCarTest ?? pack.vehicleRules, t);
  const items = listCounterQuestions(source, assessment).map(({ topic, ruleIds }, index) => ({
    text: `${index + 1}. ${tPrint(`sheet.question.${topic}`, { carTest })}`,
    note: describeCitations(selectCitations(pack.rules, ruleIds), t),
  }));
  return { heading: tPrint('sheet.questions'), items };
}

/** Builds the one page to take to the office. */
export function buildCounterSheet(source: ChecklistSource, pack: RulesPack, today: IsoDate): PrintablePage {
  const { assessment, verdicts } = evaluateProfile(source, pack, today);
  const sections: PageSection[] = [
    buildBenefitSection(assessment, verdicts),
    {
      heading: tPrint('sheet.figures'),
      isHalfWidth: true,
      text: `${describeHousehold(source, t)} · ${t(`tenure.${source.tenure}`)}`,
      figures: listHouseholdFigures(source.household, t),
    },
    ...buildBreakdownSections(assessment, verdicts, pack),
    buildDocumentSection(source, pack),
    buildQuestionSection(source, assessment, pack),
  ];
  return {
    title: tPrint('sheet.title'),
    subtitle: `${source.label} · ${tPrint('sheet.subtitle', { date: today, version: pack.version })}`,
    sections,
    footer: t('disclaimer.text'),
    fontSizePt: selectOnePageFontSize(sections),
  };
}
