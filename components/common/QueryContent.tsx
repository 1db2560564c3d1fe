import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';

import { NewerDatabaseError } from '@/api/database/migrations';
import { EmptyState } from '@/components/common/EmptyState';
import { colors, spacing } from '@/constants/theme';
import { useIsSlow } from '@/hooks/use-is-slow';
import { useTranslate } from '@/hooks/use-translate';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
}

interface Props<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

function ReadFailure({ error }: { error: Error }): ReactNode {
  const t = useTranslate();
  const queryClient = useQueryClient();
  const reason = Platform.OS === 'web' ? 'browser' : 'device';
  return (
    <EmptyState
      icon="file-tray-full-outline"
      tone="warning"
      title={t('storage.readFailed')}
      message={t(`storage.readHelp.${error instanceof NewerDatabaseError ? 'newerVersion' : reason}`)}
      action={{ label: t('action.retry'), onPress: () => void queryClient.invalidateQueries() }}
    />
  );
}

/** The loading or the retry state of a read that has no data. */
export function QueryFallback({ error }: { error: Error | null }): ReactNode {
  const t = useTranslate();
  const isSlow = useIsSlow(error === null);
  if (error) return <ReadFailure error={error} />;
  return (
    <ActivityIndicator
      animating={isSlow}
      aria-label={t('storage.loading')}
      color={colors.brand}
      style={styles.spinner}
    />
  );
}

export function QueryContent<Data>({ query: { data, error }, children }: Props<Data>): ReactNode {
  return data === undefined ? <QueryFallback error={error} /> : children(data);
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxl },
});
