import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './device.module.css';
import { useDeviceSettings } from './deviceHooks';
import { useIsAsleep, useIsSleepScheduled, useOverrideStore, wakeBriefly } from './overrideStore';

/** Brightness 0 stays faintly readable, so that it is not mistaken for sleep. */
const MAX_DIMMING_OPACITY = 0.85;

/** Applies brightness and sleep with an overlay, because a web page cannot drive the backlight. */
export function ScreenDimmer() {
  const { t } = useTranslation();
  const { brightness, volume } = useDeviceSettings();
  const isScheduled = useIsSleepScheduled();
  const isAsleep = useIsAsleep();

  // An override ends when the setting that it departs from next changes.
  useEffect(() => useOverrideStore.setState({ isSleepRequested: false }), [isScheduled]);
  useEffect(() => useOverrideStore.setState({ volume: null }), [volume]);

  if (isAsleep) {
    return <button aria-label={t('wake')} className={styles.sleep} onClick={wakeBriefly} />;
  }
  const opacity = (1 - brightness / 100) * MAX_DIMMING_OPACITY;
  return <div data-testid="dimmer" className={styles.dimmer} style={{ opacity }} />;
}
