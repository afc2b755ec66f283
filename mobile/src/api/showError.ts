import { showToast } from '../store/toastStore';
import { describeError } from './describeError';

export function showError(error: unknown): void {
  showToast({ tone: 'danger', icon: 'alert-circle', message: describeError(error) });
}
