import { itemTextsSchema, LINE_BREAK_PATTERN } from '@alcove/shared/lists/itemText';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describeError';
import { ComposerInput } from '../../components/ComposerInput';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import type { TextInputHandle } from '../../components/TextInput';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, sizes, spacing } from '../../theme';

interface ItemComposerProps {
  /** Resolves to false when the items could not be stored. */
  onAdd: (texts: string[]) => Promise<boolean>;
}

export function ItemComposer({ onAdd }: ItemComposerProps) {
  const { t } = useTranslation('lists');
  const inputRef = useRef<TextInputHandle>(null);
  const [draft, setDraft] = useState<{ text: string; error?: string }>({ text: '' });
  const paddingBottom = useBottomInset() + spacing.sm;

  async function addItems(text: string) {
    const result = itemTextsSchema.safeParse(text);
    if (!result.success) return setDraft({ text, error: describeError(result.error) });
    setDraft({ text: '' });
    inputRef.current?.focus();
    if (result.data.length > 0 && !(await onAdd(result.data))) setDraft({ text });
  }

  // A line break comes from a pasted list, or from a keyboard that delivers Return as text.
  function handleTextChange(text: string) {
    const hasNewLineBreak = LINE_BREAK_PATTERN.test(text) && !LINE_BREAK_PATTERN.test(draft.text);
    if (hasNewLineBreak) void addItems(text);
    else setDraft({ text });
  }

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      <ErrorText message={draft.error} />
      <View style={styles.controls}>
        <ComposerInput
          ref={inputRef}
          aria-label={t('items.new')}
          placeholder={t('items.new')}
          enterKeyHint="next"
          value={draft.text}
          onChangeText={handleTextChange}
          onSubmitEditing={({ nativeEvent }) => addItems(nativeEvent.text)}
        />
        <IconButton
          icon="add"
          iconSize={sizes.largeIcon}
          color="onAccent"
          label={t('items.add')}
          disabled={draft.text.trim() === ''}
          onPress={() => addItems(draft.text)}
          style={styles.addButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  addButton: { backgroundColor: colors.accent },
});
