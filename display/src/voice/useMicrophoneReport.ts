import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDevice, useStateReport } from '../device/deviceHooks';
import { detectMicrophone } from './browser/microphone';

const POLL_INTERVAL_MS = 10_000;

/** Tells the server, and so the phone's setting, whether this wall has a microphone that it may use. */
export function useMicrophoneReport({ isBlocked }: { isBlocked: boolean }): void {
  const reportedValue = useDevice().hasMicrophone;
  const { data: isConnected = reportedValue } = useQuery({
    queryKey: ['microphone'],
    queryFn: detectMicrophone,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const hasMicrophone = isConnected && !isBlocked;
  useStateReport(
    useMemo(
      () => (hasMicrophone === reportedValue ? null : { hasMicrophone }),
      [hasMicrophone, reportedValue],
    ),
  );
}
