import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FigureTable } from '@/components/common/FigureTable';
import { Notice } from '@/components/common/Notice';
import type { RulesPack } from '@/engine/rules/schema';
import { useShowToast, type ToastTone } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { describeTimestamp } from '@/lib/text/common';
import { useCheckForRulesUpdate } from '@/services/rules/mutations';
import { useRules } from '@/services/rules/queries';
import type { UpdateOutcome } from '@/services/rules/types';
import { useSetting } from '@/services/settings/queries';

function describeOutcome(outcome: UpdateOutcome, currentPack: RulesPack, t: TFunction): string {
  const { version, effectiveFrom } = 'pack' in outcome ? outcome.pack : currentPack;
  return t(`update.outcome.${outcome.status}`, { version, effectiveFrom });
}

function getOutcomeTone({ status }: UpdateOutcome): ToastTone {
  return ['updated', 'scheduled', 'upToDate'].includes(status) ? 'success' : 'warning';
}

export function RulesUpdateCard(): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const showToast = useShowToast();
  const lastCheckAt = useSetting('lastUpdateCheckAt');
  const { mutate: checkForUpdate, isPending, data: outcome } = useCheckForRulesUpdate();

  function handleCheck(): void {
    checkForUpdate(undefined, {
      onSuccess: (result) => showToast(describeOutcome(result, pack, t), getOutcomeTone(result)),
    });
  }

  return (
    <Card title={t('update.title')}>
      <FigureTable
        figures={[
          { label: t('update.version'), value: pack.version },
          { label: t('update.effectiveFrom'), value: t('format.date', { date: pack.effectiveFrom }) },
          {
            label: t('update.lastCheck'),
            value: lastCheckAt ? describeTimestamp(lastCheckAt, t) : t('update.never'),
          },
        ]}
      />
      <Button
        icon="cloud-download-outline"
        label={t('update.check')}
        isBusy={isPending}
        onPress={handleCheck}
      />
      {outcome && <Notice tone={getOutcomeTone(outcome)} title={describeOutcome(outcome, pack, t)} />}
    </Card>
  );
}
