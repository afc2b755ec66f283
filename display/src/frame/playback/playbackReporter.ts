import type { ApiClient } from '@alcove/shared/api/client';
import { reportPlaybackEndpoint, type PlaybackReport } from '@alcove/shared/contract/playback';

const REPORT_TIMEOUT_MS = 3000;

export type PlaybackReporter = (report: PlaybackReport) => void;

/** Sends reports in order. On a slow link, a video's newer report replaces its unsent one. */
export function createPlaybackReporter(api: ApiClient): PlaybackReporter {
  const unsentReports = new Map<string, PlaybackReport>();
  let isSending = false;

  async function sendReports(): Promise<void> {
    isSending = true;
    for (const [videoId, body] of unsentReports) {
      unsentReports.delete(videoId);
      // A report describes the present, so a lost one is not retried.
      await api
        .call(reportPlaybackEndpoint, { body, timeoutMs: REPORT_TIMEOUT_MS })
        .catch(() => undefined);
    }
    isSending = false;
  }

  return (report) => {
    unsentReports.set(report.videoId, report);
    if (!isSending) void sendReports();
  };
}
