import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { MenuRow } from '@/components/common/MenuRow';
import { Notice } from '@/components/common/Notice';
import { DecisionDueNotice } from '@/components/visit/DecisionDueNotice';
import { useTranslate } from '@/hooks/use-translate';
import { openProfileEditor } from '@/lib/navigation';
import {
  APPLICATION_STEPS,
  getApplicationProgress,
  type ApplicationStep,
} from '@/services/households/progress';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

const STEP_ROUTES = {
  result: '/results/current',
  obligation: '/obligation',
  documents: '/checklist',
  visit: '/visit',
} satisfies Record<string, Href>;

interface Props {
  record: HouseholdRecord;
  /** Shown between the next step and the list of steps. */
  children: ReactNode;
}

/** The one next step, and the list of what is done. */
export function ApplicationSteps({ record, children }: Props): ReactNode {
  const t = useTranslate();
  const { isDone, nextStep } = getApplicationProgress(record, useRules().pack);

  function openStep(step: ApplicationStep): void {
    if (step === 'figures') openProfileEditor(record.id, 'result');
    else router.navigate(STEP_ROUTES[step]);
  }

  return (
    <>
      {nextStep && (
        <Notice
          tone="brand"
          title={t('overview.nextStep', { step: t(`overview.step.${nextStep}.name`) })}
          message={t(`overview.step.${nextStep}.help`)}
        >
          <Button label={t('overview.continue')} onPress={() => openStep(nextStep)} />
        </Notice>
      )}
      {record.applicationDate && <DecisionDueNotice applicationDate={record.applicationDate} />}
      {children}
      <DeferredContent>
        <Card title={t('overview.steps')}>
          {APPLICATION_STEPS.map((step) => (
            <MenuRow
              key={step}
              icon={isDone[step] ? 'checkmark' : 'ellipse-outline'}
              tone={isDone[step] ? 'success' : 'neutral'}
              label={t(`overview.step.${step}.name`)}
              caption={t(isDone[step] ? 'overview.done' : 'overview.notDone')}
              onPress={() => openStep(step)}
            />
          ))}
        </Card>
      </DeferredContent>
    </>
  );
}
