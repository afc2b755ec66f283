import {
  useIsHouseholdLoaded,
  useRecord,
  useSyncClient,
  useSyncStatus,
} from '@alcove/shared/react/syncHooks';
import { CloudOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { CalendarScreen } from '../calendar/CalendarScreen';
import { CenteredPage } from '../components/CenteredPage';
import { FrameScreen } from '../frame/FrameScreen';
import { VoiceControl } from '../voice/VoiceControl';
import styles from './device.module.css';
import { useDevice, useSettingsReport } from './deviceHooks';
import { useNoticeStore } from './noticeStore';
import { ScreenDimmer } from './ScreenDimmer';
import { useScreenWakeLock } from './useScreenWakeLock';

function LoadedDeviceScreen() {
  const { t } = useTranslation();
  const { type } = useDevice();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const notice = useNoticeStore((state) => state.message);
  useSettingsReport();
  useScreenWakeLock();

  return (
    <>
      {type === 'frame' ? <FrameScreen /> : <CalendarScreen />}
      {type === 'frame' && <VoiceControl />}
      {notice && (
        <p role="status" className={styles.notice}>
          {notice}
        </p>
      )}
      {isOffline && (
        <p role="status" className={styles.offline}>
          <CloudOff size="1em" />
          {t('offline')}
        </p>
      )}
      <ScreenDimmer />
    </>
  );
}

export function DeviceScreen() {
  const { t } = useTranslation();
  const { actorId } = useSyncClient();
  const isHouseholdLoaded = useIsHouseholdLoaded();
  const device = useRecord('device', actorId);
  const settings = useRecord('deviceSettings', actorId);
  return isHouseholdLoaded && device && settings ? (
    <LoadedDeviceScreen />
  ) : (
    <CenteredPage title={t('loading')} />
  );
}
