import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { BannerProps } from '../components/Banner';

const TOAST_DURATION_MS = 6000;

export const useToastStore = create<{ toast: BannerProps | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

export function dismissToastByMessage(message: string): void {
  if (useToastStore.getState().toast?.message === message) dismissToast();
}

export function showToast({ action, ...toast }: BannerProps): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      dismissToast();
      action.onPress();
    },
  };
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast: { ...toast, action: dismissingAction } });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
