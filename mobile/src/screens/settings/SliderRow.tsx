import Slider from '@react-native-community/slider';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { colors, sizes, spacing } from '../../theme';

const COMMIT_DELAY_MS = 400;

interface SliderRowProps {
  label: string;
  /** A percentage. */
  value: number;
  disabled: boolean;
  onChange: (value: number) => Promise<unknown>;
}

export function SliderRow({ label, value, disabled, onChange }: SliderRowProps) {
  const { t } = useTranslation('settings');
  const [draftValue, setDraftValue] = useState<number>();

  async function commitValue(newValue: number) {
    await onChange(newValue);
    setDraftValue((latestValue) => (latestValue === newValue ? undefined : latestValue));
  }

  // A screen reader changes the value without `onSlidingComplete`, so a pause also commits it.
  const commitDraft = useEffectEvent(commitValue);
  useEffect(() => {
    if (draftValue === undefined) return;
    const timer = setTimeout(() => void commitDraft(draftValue), COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draftValue]);

  return (
    <View>
      <Row label={label} value={t('percent', { value: draftValue ?? value })} />
      {!disabled && (
        <Slider
          accessibilityLabel={label}
          aria-valuenow={draftValue ?? value}
          maximumValue={100}
          step={1}
          tapToSeek
          value={value}
          onValueChange={setDraftValue}
          onSlidingComplete={commitValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.control}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginHorizontal: spacing.inset,
  },
});
