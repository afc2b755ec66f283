import { formatDuration } from '@alcove/shared/contract/videos';
import Slider from '@react-native-community/slider';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../theme';

const SEEK_DELAY_MS = 150;
/** The thumb stays where it was left for this long, until the frame's report catches up. */
const DRAFT_DURATION_MS = 1200;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  disabled: boolean;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, disabled, onSeek }: SeekBarProps) {
  const { t } = useTranslation('videos');
  const [draftSec, setDraftSec] = useState<number>();
  const shownSec = draftSec ?? positionSec;

  // A screen reader changes the value without `onSlidingComplete`, so a pause commits it.
  const seek = useEffectEvent(onSeek);
  useEffect(() => {
    if (draftSec === undefined) return;
    const seekTimer = setTimeout(() => seek(draftSec), SEEK_DELAY_MS);
    const draftTimer = setTimeout(() => setDraftSec(undefined), DRAFT_DURATION_MS);
    return () => [seekTimer, draftTimer].forEach(clearTimeout);
  }, [draftSec]);

  return (
    <View>
      <Slider
        accessibilityLabel={t('remote.position')}
        aria-valuenow={Math.round(shownSec)}
        aria-valuetext={formatDuration(shownSec)}
        disabled={disabled}
        maximumValue={durationSec}
        tapToSeek
        value={shownSec}
        onValueChange={setDraftSec}
        minimumTrackTintColor={disabled ? colors.control : colors.accent}
        maximumTrackTintColor={colors.control}
        thumbTintColor={disabled ? colors.control : colors.text}
        style={styles.slider}
      />
      <View style={styles.times}>
        <Text variant="hint" color="secondary">
          {formatDuration(shownSec)}
        </Text>
        <Text variant="hint" color="secondary">
          {formatDuration(durationSec)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: sizes.touchTarget },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
