import { FlashList } from '@shopify/flash-list';
import { matchSorter, rankings } from 'match-sorter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { colors, radii, sizes, spacing } from '../../theme';

const MATCH_OPTIONS = {
  keys: ['label', 'detail', 'keywords'],
  threshold: rankings.ACRONYM,
  // Equal matches keep their order. The default calls `localeCompare`, which is slow on Hermes.
  baseSort: () => 0,
};

export interface SearchOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Searched but not shown. */
  keywords?: string[];
}

interface SearchPickerProps<Value> {
  title: string;
  value: Value;
  listOptions: () => SearchOption<Value>[];
  onChange: (value: Value) => void;
  onClose: () => void;
}

function moveSelectedFirst<Value>(options: SearchOption<Value>[], selectedValue: Value) {
  return [
    ...options.filter(({ value }) => value === selectedValue),
    ...options.filter(({ value }) => value !== selectedValue),
  ];
}

/** A full-screen list with a search field, open while mounted. */
export function SearchPicker<Value extends string | null>({
  title,
  value,
  listOptions,
  onChange,
  onClose,
}: SearchPickerProps<Value>) {
  const { t } = useTranslation(['household', 'common']);
  const [options] = useState(() => moveSelectedFirst(listOptions(), value));
  const [query, setQuery] = useState('');
  const matches = query ? matchSorter(options, query, MATCH_OPTIONS) : options;

  function renderOption({ item }: { item: SearchOption<Value> }) {
    const isSelected = item.value === value;
    return (
      <Row
        role="radio"
        aria-checked={isSelected}
        label={item.label}
        detail={item.detail}
        trailing={isSelected ? <Icon name="checkmark" color="accent" /> : null}
        onPress={() => {
          onChange(item.value);
          onClose();
        }}
      />
    );
  }

  return (
    <Modal
      aria-label={title}
      backdropColor={colors.page}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={styles.page}>
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <SafeAreaView style={styles.page}>
            <View style={styles.header}>
              <IconButton
                icon="close"
                iconSize={sizes.largeIcon}
                label={t('common:close')}
                onPress={onClose}
              />
              <Text role="heading" variant="heading" centered style={styles.title}>
                {title}
              </Text>
            </View>
            <TextInput
              aria-label={t('search')}
              placeholder={t('search')}
              inputMode="search"
              autoCorrect={false}
              autoFocus
              onChangeText={(text) => setQuery(text.trim())}
              style={styles.search}
            />
            {matches.length === 0 ? (
              <EmptyState
                icon="search"
                title={t('noMatchTitle', { query })}
                message={t('noMatchMessage')}
              />
            ) : (
              <FlashList
                key={query}
                data={matches}
                renderItem={renderOption}
                keyboardShouldPersistTaps="handled"
              />
            )}
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  title: { flex: 1, marginRight: sizes.touchTarget },
  search: {
    marginHorizontal: spacing.inset,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
});
