import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';
import { CATEGORY_COLORS } from './categoryColors';
import { Swatch } from './Swatch';

const SWATCH_SIZE = 36;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation('categories');
  return (
    <View role="radiogroup" aria-label={t('color')} style={styles.grid}>
      {CATEGORY_COLORS.map(({ name, color }) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`colors.${name}`)}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <Swatch color={color} size={SWATCH_SIZE}>
              {isSelected && <Icon name="checkmark" color="page" />}
            </Swatch>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { width: '16.6%', height: sizes.button, alignItems: 'center', justifyContent: 'center' },
});
