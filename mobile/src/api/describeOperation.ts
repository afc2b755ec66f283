import type { FieldValues } from '@alcove/shared/contract/changes';
import type { Operation } from '@alcove/shared/contract/sync';
import type { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { i18n } from '../locales/i18n';

/** Names what `operation` changes: its first record that has a title, name or text. */
export function describeOperation({ changes }: Operation, records: RecordIndex): string {
  const names = changes.map(({ resource, id, fields }) => {
    const record: FieldValues = { ...records.get(resource, id), ...fields };
    return record.title ?? record.name ?? record.text ?? record.displayName;
  });
  const name = names.find((candidate) => typeof candidate === 'string');
  return name ? i18n.t('sync.namedChange', { name }) : i18n.t('sync.unnamedChange');
}
