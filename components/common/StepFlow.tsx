import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonPair } from '@/components/common/ButtonPair';
import { HardwareBackHandler } from '@/components/common/HardwareBackHandler';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useFocusOnMount } from '@/hooks/use-focus-on-mount';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';

interface HeadingProps {
  stepIndex: number;
  stepCount: number;
  title: string;
}

interface Props extends HeadingProps {
  /** Replaces "Next" on the last step. */
  submitLabel: string;
  isSubmitting?: boolean;
  onPrevious: () => void;
  onNext: () => void;
  children: ReactNode;
}

const StepHeading = memo(function StepHeading({ stepIndex, stepCount, title }: HeadingProps): ReactNode {
  const t = useTranslate();
  const titleRef = useFocusOnMount();
  const position = t('steps.position', { number: stepIndex + 1, total: stepCount });
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index <= stepIndex && styles.reachedDot,
              index === stepIndex && styles.currentDot,
            ]}
          />
        ))}
        <Typography variant="caption">{position}</Typography>
      </View>
      <Typography
        ref={titleRef}
        role="heading"
        aria-level={2}
        aria-label={`${position}, ${title}`}
        variant="title"
        isCentered
      >
        {title}
      </Typography>
    </View>
  );
});

/** One step of a multi-step form, with its progress above and Back and Next below. */
export function StepFlow({
  submitLabel,
  isSubmitting,
  onPrevious,
  onNext,
  children,
  ...heading
}: Props): ReactNode {
  const t = useTranslate();
  const paddingBottom = useBottomPadding();
  const handleBack = heading.stepIndex === 0 ? navigateBack : onPrevious;
  const nextLabel = heading.stepIndex === heading.stepCount - 1 ? submitLabel : t('action.next');
  return (
    <>
      <HardwareBackHandler onBack={handleBack} />
      <ScreenBody key={heading.stepIndex}>
        <StepHeading {...heading} />
        {children}
      </ScreenBody>
      <View style={[styles.bottomBar, { paddingBottom }]}>
        <ButtonPair
          secondary={{ label: t('action.back'), onPress: handleBack }}
          primary={{ label: nextLabel, isBusy: isSubmitting, onPress: onNext }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.inverseSecondary },
  reachedDot: { backgroundColor: colors.brand },
  currentDot: { width: 22 },
  bottomBar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
