import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import {
  buildScopedDeletion,
  buildScopedUpdate,
  listEditScopes,
  type EditScope,
} from '@alcove/shared/calendar/seriesEdits';
import type { EventDetails } from '@alcove/shared/contract/events';
import { useHousehold, useSyncClient } from '@alcove/shared/react/syncHooks';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { ScopeSheet, type ScopeSheetProps } from './ScopeSheet';

/** Start-up loads only the current weeks, while a series edit needs all records of the series. */
function waitUntilCacheLoaded(status: SyncClient['status']): Promise<void> {
  return new Promise((resolve) => {
    if (status.getState().isCacheLoaded) return resolve();
    const unsubscribe = status.subscribe(({ isCacheLoaded }) => {
      if (!isCacheLoaded) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Saves or deletes an occurrence, with Undo. Each action resolves to whether it was saved.
 * The caller must render `scopeSheet`, which asks how much of a series is meant.
 */
export function useOccurrenceActions() {
  const { t } = useTranslation(['events', 'common']);
  const { copy, status } = useSyncClient();
  const { timeZone } = useHousehold();
  const submitChanges = useSubmitChanges();
  const [prompt, setPrompt] = useState<ScopeSheetProps>();

  async function selectScope(action: ScopeSheetProps['action'], scopes: readonly EditScope[]) {
    if (scopes.length === 1) return scopes[0];
    const scope = await new Promise<EditScope | undefined>((onSelect) =>
      setPrompt({ action, scopes, onSelect }),
    );
    setPrompt(undefined);
    await waitUntilCacheLoaded(status);
    return scope;
  }

  /** `fields` holds only the fields that changed. */
  async function updateOccurrence(occurrence: Occurrence, fields: Partial<EventDetails>) {
    if (Object.keys(fields).length === 0) return true;
    const scope = await selectScope('update', listEditScopes(occurrence, fields));
    if (!scope) return false;
    const changes = buildScopedUpdate({ source: copy, occurrence, scope, timeZone }, fields);
    const name = fields.title ?? occurrence.event.title;
    return submitChanges(changes, { undoMessage: t('changed', { name }) });
  }

  async function deleteOccurrence(occurrence: Occurrence) {
    const scope = await selectScope('delete', listEditScopes(occurrence));
    if (!scope) return false;
    const changes = buildScopedDeletion({ source: copy, occurrence, scope, timeZone });
    const name = occurrence.event.title;
    return submitChanges(changes, { undoMessage: t('common:deleted', { name }) });
  }

  return { updateOccurrence, deleteOccurrence, scopeSheet: prompt && <ScopeSheet {...prompt} /> };
}
