import type { ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Disclosure } from '@/components/common/Disclosure';
import { FigureTable } from '@/components/common/FigureTable';
import { Notice } from '@/components/common/Notice';
import { NumberedList } from '@/components/common/NumberedList';
import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import type { Finding } from '@/engine/rejection/types';
import { selectCitations } from '@/engine/rules/lookup';
import { useTranslate } from '@/hooks/use-translate';
import { explainCause, listAppealSteps } from '@/lib/text/causes';
import { describeCitations } from '@/lib/text/common';
import type { RejectionCase } from '@/services/rejections/types';
import { useRules } from '@/services/rules/queries';

interface Props {
  cause: Finding;
  rank: number;
  rejectionCase: RejectionCase;
}

export function CauseCard({ cause, rank, rejectionCase: { review, noticeCategory } }: Props): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const { unknowns } = review.assessment;
  const { sentence, figures } = explainCause(cause, unknowns, t);
  const source = describeCitations(selectCitations(review.citations, cause.ruleIds), t);
  // While the support obligation blocks the benefit, no amount decides the outcome alone.
  const isBlockedAnyway = review.verdict.obligation === 'blocks' && cause.category !== 'obligation';
  const isDecisive = cause.isDecisive && unknowns.length === 0 && !isBlockedAnyway;
  const badges = (
    <Row>
      {cause.category === noticeCategory && <Badge tone="brand" icon="mail-open" label={t('cause.named')} />}
      {isDecisive && <Badge tone="warning" label={t('cause.decisive')} />}
    </Row>
  );
  return (
    <Card title={`${rank}. ${t(`cause.category.${cause.category}`)}`} accessory={badges}>
      <Typography>{sentence}</Typography>
      <FigureTable figures={figures} />
      <Notice
        tone="brand"
        title={t('cause.fixTitle')}
        message={t(`cause.fix.${cause.fixKey}`, pack.guidance)}
      />
      <Typography variant="caption">{t('rule.source', { source })}</Typography>
      <Disclosure label={t('cause.appealSteps')}>
        <NumberedList
          items={[t(`cause.attach.${cause.category}`), ...listAppealSteps(review.verdict.type, pack, t)]}
        />
      </Disclosure>
    </Card>
  );
}
