import isDeepEqual from 'fast-deep-equal';

/** Returns the entries of `edited` that differ from `original`: the fields of an update. */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => !isDeepEqual(value, original[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
