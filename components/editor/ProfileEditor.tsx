import { useState, type ReactNode } from 'react';

import { ConfirmButton } from '@/components/common/ConfirmButton';
import { EmptyState } from '@/components/common/EmptyState';
import { StackScreen } from '@/components/common/StackScreen';
import { ProfileForm } from '@/components/editor/ProfileForm';
import { toProfileFormValues } from '@/engine/profile-form/from-profile';
import { EMPTY_PROFILE_FORM } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';
import { useDeleteDraft } from '@/services/drafts/mutations';
import type { ProfileDraft } from '@/services/drafts/types';
import type { HouseholdRecord } from '@/services/households/types';

interface Props {
  /** Null creates a profile. */
  record: HouseholdRecord | null;
  /** Only the draft that exists when the editor opens is offered. */
  draft: ProfileDraft | undefined;
  onSaved: () => void;
}

/** Offers to resume a draft if there is one, then shows the form. */
export function ProfileEditor({ record, draft, onSaved }: Props): ReactNode {
  const t = useTranslate();
  const title = record?.label ?? t('households.create');
  const savedState: ProfileDraft = {
    profileId: record?.id ?? null,
    stepIndex: 0,
    formValues: record ? toProfileFormValues(record) : EMPTY_PROFILE_FORM,
  };
  const [initialState, setInitialState] = useState(draft ? undefined : savedState);
  const { mutate: deleteDraft } = useDeleteDraft(() => setInitialState(savedState));

  if (initialState) return <ProfileForm title={title} initialState={initialState} onSaved={onSaved} />;
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="create-outline"
        title={t('draft.title')}
        message={t('draft.message')}
        action={{ label: t('draft.resume'), onPress: () => setInitialState(draft ?? savedState) }}
      />
      <ConfirmButton
        label={t('draft.discard')}
        message={t('draft.discardMessage')}
        onConfirm={() => deleteDraft(savedState.profileId)}
      />
    </StackScreen>
  );
}
