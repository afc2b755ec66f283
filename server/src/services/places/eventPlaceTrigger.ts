import type { RecordTrigger, ServerChange } from '../records/RecordWriter';
import { findNamedTown } from './findNamedTown';
import { loadGazetteer, toPlace } from './gazetteer';

/** Gives coordinates to a location that names a town, whichever client or job saved it. */
export const eventPlaceTrigger: RecordTrigger<'event'> = {
  resource: 'event',
  async run(transitions, writer) {
    // One operation can change an event twice, and only its last location counts.
    const locations = new Map(transitions.map(({ id, after }) => [id, after?.location]));
    const unresolvedLocations = [...locations].flatMap(([id, location]) =>
      location && !location.place ? [{ id, text: location.text }] : [],
    );
    if (unresolvedLocations.length === 0) return;
    const household = await writer.get('household', writer.householdId);
    if (!household) return;

    const gazetteer = await loadGazetteer();
    await writer.apply(
      unresolvedLocations.flatMap(({ id, text }): ServerChange[] => {
        const town = findNamedTown(gazetteer, text, household);
        if (!town) return [];
        const location = { text, place: toPlace(town) };
        return [{ resource: 'event', id, action: 'update', fields: { location } }];
      }),
    );
  },
};
