import type { ListItem } from '@alcove/shared/lists/positions';
import * as Haptics from 'expo-haptics';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { CheckCircle } from '../../components/CheckCircle';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';
import type { ItemActions } from './useItemActions';

/** Long enough that a scroll which starts on the handle stays a scroll. */
const DRAG_DELAY_MS = 120;

interface ItemRowProps {
  item: ListItem;
  actions: ItemActions;
  onEdit: (item: ListItem) => void;
}

export const ItemRow = memo(function ItemRow({ item, actions, onEdit }: ItemRowProps) {
  const { t } = useTranslation('lists');
  const drag = useReorderableDrag();
  const { text, done } = item;

  function startDrag() {
    void Haptics.selectionAsync();
    drag();
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={text}
        onPress={() => actions.toggleItem(item)}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={done} />
      </Touchable>
      <Touchable
        aria-label={t('items.edit', { text })}
        onPress={() => onEdit(item)}
        onLongPress={startDrag}
        style={styles.label}
      >
        <Text color={done ? 'secondary' : 'text'} style={done && styles.checkedText}>
          {text}
        </Text>
      </Touchable>
      <IconButton
        icon="reorder-two"
        color="secondary"
        label={t('items.reorder', { text })}
        delayLongPress={DRAG_DELAY_MS}
        onPress={() => onEdit(item)}
        onLongPress={startDrag}
        accessibilityActions={[
          { name: 'moveUp', label: t('items.moveUp') },
          { name: 'moveDown', label: t('items.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.moveItem(item, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  checkbox: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.md },
  label: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  checkedText: { textDecorationLine: 'line-through' },
});
