import {
  isPlaybackFinished,
  PLAYBACK_COMMAND_TTL_MS,
  PLAYBACK_REPORT_INTERVAL_MS,
  sendPlaybackCommandEndpoint,
  type PlaybackCommand,
  type PlaybackReport,
} from '@alcove/shared/contract/playback';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { useClockSelector } from '@alcove/shared/react/clockHooks';
import { useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** After this long the frame discards the command, so it cannot start once it is given up on. */
const SILENCE_TIMEOUT_MS = PLAYBACK_COMMAND_TTL_MS + PLAYBACK_REPORT_INTERVAL_MS;

type ReceivedReport = PlaybackReport & { receivedAtMs: number };

/** Returns the frame's latest report, about `videoId` if that is given. */
function useLatestReport(deviceId: string, videoId?: string): ReceivedReport | undefined {
  const client = useSyncClient();
  const [report, setReport] = useState<ReceivedReport>();
  useEffect(
    () =>
      client.subscribeToMessages((message) => {
        if (message.type !== 'playbackReport' || message.deviceId !== deviceId) return;
        if (videoId && message.report.videoId !== videoId) return;
        setReport({ ...message.report, receivedAtMs: Date.now() });
      }),
    [client, deviceId, videoId],
  );
  return report;
}

function useIsSilentSince(sinceMs: number): boolean {
  return useClockSelector((nowMs) => nowMs - sinceMs > SILENCE_TIMEOUT_MS);
}

export function usePlayingVideoId(deviceId: string): string | undefined {
  const report = useLatestReport(deviceId);
  const isSilent = useIsSilentSince(report?.receivedAtMs ?? 0);
  return !report || isSilent || isPlaybackFinished(report.state) ? undefined : report.videoId;
}

/** The state comes from the frame's reports, and never from the commands that were sent. */
export function useRemote(device: RecordOf<'device'>, videoId: string) {
  const { api } = useSyncClient();
  const isPhoneOffline = useSyncStatus((status) => status.isOffline);
  const latestReport = useLatestReport(device.id, videoId);
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const report =
    latestReport && latestReport.receivedAtMs >= startedAtMs ? latestReport : undefined;
  const isSilent = useIsSilentSince(report?.receivedAtMs ?? startedAtMs);

  const { mutate: sendCommand, error } = useMutation({
    mutationFn(body: PlaybackCommand) {
      if (body.action === 'play') setStartedAtMs(Date.now());
      const request = { params: { id: device.id }, body, timeoutMs: PLAYBACK_COMMAND_TTL_MS };
      return api.call(sendPlaybackCommandEndpoint, request);
    },
  });

  function getState() {
    if (isPhoneOffline) return 'phoneOffline';
    if (!device.online) return 'offline';
    if (report && isPlaybackFinished(report.state)) return report.state;
    if (error && !report) return 'failed';
    return isSilent ? 'silent' : (report?.state ?? 'loading');
  }

  return { state: getState(), report, error, sendCommand } as const;
}
