import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errorMessage';

const SUCCESS_DURATION_MS = 4000;
const DEFAULT_DURATION_MS = 8000;

export interface ToastContent {
  tone: 'success' | 'info' | 'danger';
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const visibilityTime = content.tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
  Toast.show({ type: 'card', props: { content }, visibilityTime });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join(' '));
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', title: getErrorMessage(error) });
}
