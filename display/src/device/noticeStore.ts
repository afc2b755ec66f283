import { create } from 'zustand';

const NOTICE_DURATION_MS = 8000;

export const useNoticeStore = create<{ message: string | null }>(() => ({ message: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows a short message over whatever the wall is showing. */
export function showNotice(message: string): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(() => useNoticeStore.setState({ message: null }), NOTICE_DURATION_MS);
  useNoticeStore.setState({ message });
}
