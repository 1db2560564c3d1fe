import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import { listFreshnessBadges } from '@/components/result/freshness-badges';
import { ResultDetails } from '@/components/result/ResultDetails';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';
import { describeTimestamp } from '@/lib/text/common';
import { useActivateHousehold } from '@/services/households/mutations';
import { hasCurrentResult } from '@/services/households/progress';
import type { HouseholdRecord } from '@/services/households/types';
import { useDeleteResult, useSaveResult } from '@/services/results/mutations';
import type { SavedResult } from '@/services/results/types';
import { useRules } from '@/services/rules/queries';

/** Adds a current result, unless the household already has one, and opens it. */
function RecalculateButton({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const showToast = useShowToast();
  const activateHousehold = useActivateHousehold();
  const { mutate: saveResult, isPending } = useSaveResult();

  function openCurrentResult(): void {
    showToast(t('saved.recalculated', { count: 1 }));
    router.replace('/results/current');
  }

  function handlePress(): void {
    activateHousehold(record);
    if (hasCurrentResult(record, pack)) openCurrentResult();
    else saveResult({ record, pack }, { onSuccess: openCurrentResult });
  }

  return <Button icon="refresh" label={t('saved.recalculate')} isBusy={isPending} onPress={handlePress} />;
}

export function SavedResultDetails({
  result,
  record,
}: {
  result: SavedResult;
  record: HouseholdRecord;
}): ReactNode {
  const t = useTranslate();
  const badges = listFreshnessBadges(result, useRules().pack, t);
  const { mutate: deleteResult } = useDeleteResult(navigateBack);
  return (
    <>
      <Typography variant="caption" isCentered>
        {t('saved.savedAt', {
          timestamp: describeTimestamp(result.createdAt, t),
          version: result.rulesVersion,
        })}
      </Typography>
      {badges.length > 0 && (
        <Card>
          <Row>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
          <Typography>{t('saved.outdatedMessage')}</Typography>
          <RecalculateButton record={record} />
        </Card>
      )}
      <ResultDetails record={record} assessment={result.assessment} citations={result.citations}>
        <ConfirmButton
          label={t('saved.delete')}
          message={t('saved.deleteMessage')}
          onConfirm={() => deleteResult(result.id)}
        />
      </ResultDetails>
    </>
  );
}
