import type { Change } from '@alcove/shared/contract/changes';
import type { FieldsOf, ResourceName } from '@alcove/shared/contract/resources';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConfirm } from './useConfirm';
import { useEditorScreen } from './useEditorScreen';
import { useSubmitChanges } from './useSubmitChanges';

interface RecordEditorOptions<R extends ResourceName, Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values, unknown, FieldsOf<R>>;
  /** The record as it was when the editor opened. Undefined for a new record. */
  record: (FieldsOf<R> & { id: string }) | undefined;
  /** The id to create a new record with. The default is a random id. */
  newId?: string;
}

/** `useEditorScreen` for a form whose values are the fields of one record. */
export function useRecordEditor<R extends ResourceName, Values extends FieldValues>(
  resource: R,
  { title, form, record, newId }: RecordEditorOptions<R, Values>,
) {
  const { createId } = useSyncClient();
  const submitChanges = useSubmitChanges();
  const confirm = useConfirm();
  const closeEditor = useEditorScreen({
    title,
    isDirty: form.formState.isDirty,
    onSave: form.handleSubmit(saveRecord),
  });

  async function saveRecord(fields: FieldsOf<R>) {
    const changes = record
      ? buildUpdateChanges(resource, record, fields)
      : [{ resource, id: newId ?? createId(), action: 'create', fields } as Change];
    if (await submitChanges(changes)) closeEditor();
  }

  async function confirmDeletion(question: { title: string; message: string }) {
    if (!record || !(await confirm(question))) return;
    if (await submitChanges([{ resource, id: record.id, action: 'delete' }])) closeEditor();
  }

  return { confirmDeletion };
}
