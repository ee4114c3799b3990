import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const DEFAULT_TIMEOUT_MS = { success: 2500, error: 6000 } as const;

interface ToastOptions {
  message: string;
  variant: keyof typeof DEFAULT_TIMEOUT_MS;
  action?: { label: string; onPress: () => void };
  timeoutMs?: number;
}

export interface Toast extends ToastOptions {
  id: number;
  timeoutMs: number;
}

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let nextToastId = 1;

/** Toasts with an action stack, so that each stays usable; a plain toast replaces the last one. */
export function showToast(options: ToastOptions): Toast['id'] {
  const toast = { timeoutMs: DEFAULT_TIMEOUT_MS[options.variant], ...options, id: nextToastId++ };
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ action }) => action !== undefined), toast],
  }));
  AccessibilityInfo.announceForAccessibility(toast.message);
  return toast.id;
}

export function dismissToast(toastId: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}
