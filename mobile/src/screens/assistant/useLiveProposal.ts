import { createChoreAction, createEventAction } from '@alcove/shared/assistant/actions';
import { getTargetDates, isActionOutdated } from '@alcove/shared/assistant/actionTargets';
import { createItemsAction, getProposedItemId } from '@alcove/shared/assistant/proposedItems';
import { listOccurrences } from '@alcove/shared/calendar/occurrences';
import type { Proposal } from '@alcove/shared/contract/assistant';
import { useHousehold, useRecord, useSyncClient } from '@alcove/shared/react/syncHooks';
import { useSyncExternalStore } from 'react';

/** Compares an open card with the household copy, which can be newer than the history. */
export function useLiveProposal(proposal: Proposal): Proposal & { hasTargetChanged: boolean } {
  const { id, status, action } = proposal;
  const { copy } = useSyncClient();
  const { timeZone } = useHousehold();
  const hasTargetChanged = useSyncExternalStore(copy.subscribe, () => {
    if (status !== 'open') return false;
    const occurrences =
      'occurrenceId' in action
        ? listOccurrences(copy, getTargetDates(action, timeZone), timeZone)
        : [];
    return isActionOutdated(action, copy, occurrences);
  });

  // A card that was saved in an editor is confirmed even before that edit reaches the server.
  const event = useRecord('event', id);
  const chore = useRecord('chore', id);
  const list = useRecord('list', useRecord('listItem', getProposedItemId(id, 0))?.listId);
  const editedAction =
    (event && createEventAction(event, copy)) ??
    (chore && createChoreAction(chore, copy)) ??
    (list && createItemsAction(id, list, copy.list('listItem')));
  return editedAction && status === 'open'
    ? { id, status: 'confirmed', action: editedAction, hasTargetChanged: false }
    : { ...proposal, hasTargetChanged };
}
