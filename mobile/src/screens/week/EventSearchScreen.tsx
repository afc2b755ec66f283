import { createEventSearch } from '@alcove/shared/calendar/eventSearch';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { useToday } from '@alcove/shared/react/calendarHooks';
import {
  useHousehold,
  useRecords,
  useSyncClient,
  useSyncStatus,
} from '@alcove/shared/react/syncHooks';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { StackScreenProps } from '../../navigation/types';
import { colors, radii, spacing } from '../../theme';
import { SearchResultRow } from './SearchResultRow';

const SECTIONS = ['upcoming', 'past'] as const;

interface SearchResultsProps {
  query: string;
  onSelect: (occurrence: Occurrence) => void;
}

function SearchResults({ query, onSelect }: SearchResultsProps) {
  const { t } = useTranslation('week', { keyPrefix: 'search' });
  const { copy } = useSyncClient();
  const { timeZone } = useHousehold();
  const events = useRecords('event');
  const today = useToday();
  const paddingBottom = useBottomInset();
  const searchEvents = useMemo(
    () => createEventSearch(copy, events, today, timeZone),
    [copy, events, today, timeZone],
  );
  const rows = useMemo(() => {
    const results = searchEvents(query);
    return SECTIONS.flatMap((name) => (results[name].length > 0 ? [name, ...results[name]] : []));
  }, [searchEvents, query]);

  if (rows.length === 0) {
    const state = query ? 'noResults' : 'prompt';
    return <EmptyState icon="search" title={t(`${state}Title`)} message={t(`${state}Message`)} />;
  }
  return (
    <FlashList
      key={query}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text role="heading" variant="groupLabel" color="secondary" style={styles.section}>
            {t(row)}
          </Text>
        ) : (
          <SearchResultRow occurrence={row} onPress={() => onSelect(row)} />
        )
      }
    />
  );
}

export function EventSearchScreen({ navigation, route }: StackScreenProps<'EventSearch'>) {
  const { t } = useTranslation('week', { keyPrefix: 'search' });
  const isCacheLoaded = useSyncStatus((status) => status.isCacheLoaded);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  function showOccurrence({ id, firstDate }: Occurrence) {
    navigation.push('WeekOverview', { ...route.params, date: firstDate, occurrenceId: id });
  }

  return (
    <>
      <View style={styles.field}>
        <Icon name="search" color="secondary" />
        <TextInput
          autoFocus
          aria-label={t('field')}
          placeholder={t('placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
      </View>
      {isCacheLoaded ? <SearchResults query={query} onSelect={showOccurrence} /> : <ListSkeleton />}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingLeft: spacing.inset,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  input: { flex: 1 },
  section: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
