import { getChangedFields } from '../contract/changedFields';
import type { Change } from '../contract/changes';
import type { FieldsOf, ResourceName } from '../contract/resources';

/**
 * Builds the update that an editor saves: only the fields that differ from `initial`, the values it
 * opened with, so that another phone's edit of a different field survives.
 */
export function buildUpdateChanges<R extends ResourceName>(
  resource: R,
  initial: FieldsOf<R> & { id: string },
  edited: Partial<FieldsOf<R>>,
): Change[] {
  const fields = getChangedFields<FieldsOf<R>>(initial, edited);
  if (Object.keys(fields).length === 0) return [];
  return [{ resource, id: initial.id, action: 'update', fields }];
}
