import { createToastHook } from '@gluestack-ui/toast';
import { View } from 'react-native';

import { ToastContainer, ToastMessage, type ToastTone } from '@/components/common/ToastMessage';

const TOAST_DURATION_MS = 5_000;

const useToast = createToastHook(ToastContainer, View);

/** A new toast replaces the visible one. */
export function useShowToast(): (message: string, tone?: ToastTone) => void {
  const { show, closeAll } = useToast();
  return (message, tone = 'success') => {
    closeAll();
    show({ duration: TOAST_DURATION_MS, render: () => <ToastMessage message={message} tone={tone} /> });
  };
}
