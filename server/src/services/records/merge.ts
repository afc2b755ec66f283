import type { FieldValues, UntypedChange } from '@alcove/shared/contract/changes';
import type { EditStamp } from '../../models/records';

export interface RecordState {
  /** Null once deleted. */
  data: FieldValues | null;
  /** The latest edit of each field, and of the record's existence. */
  editStamps: Record<string, EditStamp>;
}

const EXISTENCE = '$existence';

/** A server write has no stamp and always applies. One client's edits arrive in order. */
function isLaterEdit(stamp: EditStamp | undefined, previous: EditStamp | undefined): boolean {
  if (!stamp || !previous) return true;
  return stamp.credentialId === previous.credentialId || stamp.editedAtMs >= previous.editedAtMs;
}

function addStamps(state: RecordState | undefined, names: string[], stamp: EditStamp | undefined) {
  const editStamps = { ...state?.editStamps };
  if (!stamp) return editStamps;
  for (const name of names) {
    const editedAtMs = Math.max(stamp.editedAtMs, editStamps[name]?.editedAtMs ?? 0);
    editStamps[name] = { ...stamp, editedAtMs };
  }
  return editStamps;
}

/** Returns the state after `change`. `state` is undefined for an id that has never existed. */
export function mergeChange(
  state: RecordState | undefined,
  change: UntypedChange,
  stamp: EditStamp | undefined,
): RecordState | undefined {
  if (change.action === 'create') return state ?? { data: change.fields, editStamps: {} };

  if (change.action === 'update') {
    if (!state?.data) return state;
    const laterFields = Object.fromEntries(
      Object.entries(change.fields).filter(([name]) => isLaterEdit(stamp, state.editStamps[name])),
    );
    const editStamps = addStamps(state, Object.keys(laterFields), stamp);
    return { data: { ...state.data, ...laterFields }, editStamps };
  }

  if (!isLaterEdit(stamp, state?.editStamps[EXISTENCE])) return state;
  const data = change.action === 'delete' ? null : (state?.data ?? change.fields);
  return { data, editStamps: addStamps(state, [EXISTENCE], stamp) };
}
