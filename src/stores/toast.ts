import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Distinguishes consecutive toasts, so that each gets its full duration. */
  sequenceNumber: number;
  /** The height of the focused screen's footer, which a toast stays above. */
  footerHeight: number;
}

export const useToast = create<ToastState>(() => ({
  toast: null,
  sequenceNumber: 0,
  footerHeight: 0,
}));

export function showToast(toast: Toast): void {
  useToast.setState((state) => ({ toast, sequenceNumber: state.sequenceNumber + 1 }));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
