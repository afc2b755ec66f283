import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekRange,
  listDates,
} from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { buildChoreCheckChange } from '@alcove/shared/chores/choreChecks';
import type { SampleFamily } from './sampleFamily';

/** Every fifth due date stays unchecked. */
const MISSED_DATE_INTERVAL = 5;

export async function seedChores({ owner, samId, leoId }: SampleFamily): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const today = toLocalDateTime(Date.now(), timeZone).date;
  const { firstDate } = getWeekRange(addDays(today, -DAYS_PER_WEEK));
  const pastDates = listDates({ firstDate, lastDate: addDays(today, -1) });
  const chores = [
    { title: 'Dishes', assigneeId: samId, days: [1, 3, 5, 7], points: 3 },
    { title: 'Walk the dog', assigneeId: samId, days: [2, 4, 6], points: 2 },
    { title: 'Feed the cat', assigneeId: leoId, days: [1, 2, 3, 4, 5, 6, 7], points: 1 },
    { title: 'Tidy bedroom', assigneeId: leoId, days: [6], points: 5 },
    { title: 'Take out the bins', assigneeId: owner.id, days: [2], points: 2 },
  ];
  for (const fields of chores) {
    const chore = { ...fields, id: await owner.createRecord('chore', fields) };
    const doneDates = pastDates
      .filter((date) => chore.days.includes(getWeekday(date)))
      .filter((_, index) => (index + 1) % MISSED_DATE_INTERVAL !== 0);
    await owner.submitChanges(doneDates.map((date) => buildChoreCheckChange(chore, date, true)));
  }
}
