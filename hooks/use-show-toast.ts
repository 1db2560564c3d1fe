import { createContext, use } from 'react';

export type ToastTone = 'success' | 'warning' | 'danger';
export type ShowToast = (message: string, tone?: ToastTone) => void;

export interface Toast {
  message: string;
  tone: ToastTone;
}

export const ShowToastContext = createContext<ShowToast | null>(null);

/** A new toast replaces the visible one. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast was called outside ShowToastContext');
  return showToast;
}
