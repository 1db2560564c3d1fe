import { use, useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { AccessibilityInfo, StyleSheet, View, type Text, type TextInput } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ScrollToViewContext } from '@/components/common/ScreenBody';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { moveFocusTo } from '@/lib/focus';

export interface FieldHandle {
  /** Scrolls to the field, focuses it and announces its error. */
  focus: () => void;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<FieldHandle>;
}

interface Props extends FieldProps {
  /** Without an input, the label takes the focus. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" color="danger" size={20} />
      <Typography variant="caption" isBold color="danger">
        {message}
      </Typography>
    </View>
  );
}

/** The label and hint above a control. The control places its own `FieldError`. */
export function Field({ label, hint, error, ref, inputRef, children }: Props): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const containerRef = useRef<View>(null);
  const labelRef = useRef<Text>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      if (inputRef?.current) inputRef.current.focus();
      else if (labelRef.current) moveFocusTo(labelRef.current);
      if (containerRef.current) scrollToView?.(containerRef.current);
      if (error) AccessibilityInfo.announceForAccessibility(`${label}. ${error}`);
    },
  }));

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <View>
        <Typography ref={labelRef} isBold>
          {label}
        </Typography>
        {hint !== undefined && <Typography variant="caption">{hint}</Typography>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.xs },
});
