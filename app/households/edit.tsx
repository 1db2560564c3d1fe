import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { MissingContent } from '@/components/common/MissingContent';
import { QueryFallback } from '@/components/common/QueryContent';
import { StackScreen } from '@/components/common/StackScreen';
import { ProfileEditor } from '@/components/editor/ProfileEditor';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';
import { useDrafts } from '@/services/drafts/queries';
import { useHousehold } from '@/services/households/queries';

export default function EditHouseholdScreen(): ReactNode {
  const t = useTranslate();
  const { profileId = null, afterSave } = useLocalSearchParams<{ profileId?: string; afterSave?: string }>();
  const { data: record, error: recordError } = useHousehold(profileId);
  const { data: drafts, error: draftsError } = useDrafts();
  const showToast = useShowToast();

  const handleSaved = useCallback(() => {
    showToast(t('editor.saved'));
    if (afterSave === 'back') navigateBack();
    else router.replace('/results/current');
  }, [afterSave, showToast, t]);

  const isMissing = profileId !== null && record === null;
  if (record === undefined || drafts === undefined || isMissing) {
    return (
      <StackScreen title={t('households.profile')}>
        {isMissing ? <MissingContent /> : <QueryFallback error={recordError ?? draftsError} />}
      </StackScreen>
    );
  }
  const draft = drafts.find((candidate) => candidate.profileId === profileId);
  return <ProfileEditor key={profileId} record={record} draft={draft} onSaved={handleSaved} />;
}
