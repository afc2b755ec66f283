import { addDays, getWeekRange } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import type { FieldsInputOf } from '@alcove/shared/contract/resources';
import { parseEventTime } from '../eventTime';
import type { SampleFamily } from './sampleFamily';

const CATEGORY_COLORS = {
  School: '#4A90F0',
  Sport: '#4CC474',
  Work: '#B77AF0',
  Family: '#FF8A3D',
  Health: '#2EC4B6',
  Friends: '#F272B6',
};

interface SampleOptions extends Pick<FieldsInputOf<'event'>, 'repeat'> {
  place?: string;
  dayCount?: number;
}

/** `day` counts from this week's Monday, and `initials` names the members. */
type SampleEvent = [
  day: number,
  hours: string | null,
  title: string,
  category: keyof typeof CATEGORY_COLORS | null,
  initials: string,
  options?: SampleOptions,
];

const weekly = (...weekdays: number[]) => ({ frequency: 'weekly' as const, weekdays });

const EVENTS: SampleEvent[] = [
  [-14, '08:00-08:45', 'School run', 'School', 'A', { repeat: weekly(1, 2, 3, 4, 5) }],
  [-14, '09:30-10:30', 'Team meeting', 'Work', 'P', { repeat: weekly() }],
  [
    -14,
    '16:00-17:30',
    'Soccer practice',
    'Sport',
    'S',
    { repeat: weekly(1, 4), place: 'Grant Park' },
  ],
  [-13, '18:30-19:30', 'Yoga', 'Health', 'P', { repeat: weekly() }],
  [-12, '15:30-16:30', 'Piano', 'School', 'L', { repeat: weekly() }],
  [-10, '15:30-17:00', 'Swim club', 'Sport', 'L', { repeat: weekly(), place: 'City pool' }],
  [-10, '18:00-20:00', 'Pizza and a movie', 'Family', '', { repeat: weekly() }],
  [-9, '09:00-11:00', 'Soccer match', 'Sport', 'SA', { repeat: weekly(), place: 'Delta Park' }],
  [-8, '17:00-19:00', 'Dinner at Nana’s', 'Family', '', { repeat: weekly() }],
  [-13, null, 'Bins out', null, '', { repeat: weekly() }],

  [0, '12:00-13:00', 'Lunch with Jo', 'Friends', 'A', { place: 'Pine Street Market' }],
  [1, '10:00-12:00', 'Client visit', 'Work', 'A'],
  [1, '14:00-15:00', 'Dentist', 'Health', 'L', { place: 'Alder Dental' }],
  [2, null, 'Priya in Seattle', 'Work', 'P', { dayCount: 2 }],
  [2, '11:00-12:30', 'Car service', null, 'A'],
  [2, '18:00-19:30', 'Book club', 'Friends', 'A'],
  [3, '09:30-14:00', 'Zoo field trip', 'School', 'L', { place: 'The zoo' }],
  [4, '10:00-11:30', 'Design review', 'Work', 'P'],
  [4, '12:30-13:30', 'Vet', 'Health', 'A', { place: 'Rose City Vet' }],
  [4, '16:00-17:30', 'Chess', 'School', 'S'],
  [5, '11:30-13:00', 'Farmers market', 'Family', 'P', { place: 'Park Blocks' }],
  [5, '14:00-16:30', 'Maya’s party', 'Friends', 'L', { place: 'The rink' }],
  [6, null, 'Nana’s birthday', 'Family', '', { repeat: { frequency: 'yearly' } }],
  [6, '10:00-13:00', 'Forest hike', 'Family', 'APSL', { place: 'Wildwood Trail' }],

  [7, '13:00-14:00', 'Eye test', 'Health', 'P', { place: 'Pearl Optical' }],
  [8, '10:00-12:00', 'Plumber', null, 'A'],
  [8, '17:30-19:00', 'Parents’ night', 'School', 'A', { place: 'School hall' }],
  [9, null, 'Picture day', 'School', 'SL'],
  [9, '12:00-13:30', 'Team lunch', 'Work', 'P'],
  [10, '10:00-11:00', 'Haircut', null, 'A'],
  [10, '18:00-19:30', 'Science fair', 'School', 'SP', { place: 'School gym' }],
  [11, null, 'Cousins visiting', 'Family', '', { dayCount: 3 }],
  [12, '18:00-09:00', 'Sleepover', 'Friends', 'S', { place: 'Theo’s house' }],
  [13, '11:00-12:30', 'Brunch', 'Family', 'APSL', { place: 'Corner café' }],
];

export async function seedEvents({ owner }: Pick<SampleFamily, 'owner'>): Promise<void> {
  const records = await owner.pullRecords();
  const timeZone = records.get('household', owner.householdId)?.timeZone ?? 'UTC';
  const monday = getWeekRange(toLocalDateTime(Date.now(), timeZone).date).firstDate;
  const categoryIds = new Map<string | null, string>();
  for (const [name, color] of Object.entries(CATEGORY_COLORS)) {
    categoryIds.set(name, await owner.createRecord('category', { name, color }));
  }

  for (const [day, hours, title, category, initials, options = {}] of EVENTS) {
    const { place, repeat, dayCount = 1 } = options;
    const date = addDays(monday, day);
    const members = records
      .list('member')
      .filter(({ displayName }) => initials.includes(displayName.charAt(0)));
    await owner.createRecord('event', {
      title,
      repeat,
      time: hours
        ? parseEventTime(date, hours, timeZone)
        : { allDay: true, start: date, end: addDays(date, dayCount - 1) },
      location: place ? { text: place, place: null } : null,
      categoryId: categoryIds.get(category),
      memberIds: members.map(({ id }) => id),
    });
  }
}
