import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { InputBox } from '@/components/common/InputBox';
import { MAX_LABEL_LENGTH } from '@/engine/input/label';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  value: string;
  onChange: (searchText: string) => void;
}

export function HouseholdSearch({ value, onChange }: Props): ReactNode {
  const t = useTranslate();
  return (
    <InputBox
      aria-label={t('households.search')}
      placeholder={t('households.searchPlaceholder')}
      inputMode="search"
      returnKeyType="search"
      maxLength={MAX_LABEL_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function NoSearchResults({ onClear }: { onClear: () => void }): ReactNode {
  const t = useTranslate();
  return (
    <EmptyState
      icon="search-outline"
      title={t('households.noMatchTitle')}
      message={t('households.noMatchMessage')}
      action={{ label: t('households.clearSearch'), variant: 'secondary', onPress: onClear }}
    />
  );
}
