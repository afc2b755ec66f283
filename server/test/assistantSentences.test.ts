import { EXAMPLE_MESSAGES } from '@alcove/shared/assistant/examples';
import { clearMessagesEndpoint } from '@alcove/shared/contract/assistant';
import { array, assert as assertProperty, asyncProperty, constantFrom } from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssistantHousehold } from './support/assistantHousehold';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { owner, wall, getSummary, getReply } = await createAssistantHousehold(server);
const startMs = server.clock.now();

const expectEvent = (title, start, others = {}) => ({
  kind: 'event',
  title,
  start: `2029-${start}`,
  repeat: 'none',
  ...others,
});
const expectItems = (list, ...items) => ({ kind: 'listItems', list, items });
const expectChore = (title, assignee, days, points = 1) => ({
  kind: 'chore',
  title,
  assignee,
  days,
  points,
});

// Today is Tuesday 23 October 2029, 10:00.
const EXPECTED_RESULTS = {
  'hey Alcove, um, could you please add dentist friday at like 3': expectEvent(
    'Dentist',
    '10-26T15:00',
  ),
  'set a reminder to book flights tomorow at nine fifteen': expectEvent(
    'Book flights',
    '10-24T09:15',
  ),
  'choir november twenty second at quarter to seven': expectEvent('Choir', '11-22T18:45'),
  'dinner for 6 at Nobu friday at 8': expectEvent('Dinner for 6', '10-26T20:00', {
    location: 'Nobu',
  }),
  'breakfast w/ June thurs 7': expectEvent('Breakfast with June', '10-25T07:00'),
  'see Dr. Sun thursday 1130am': expectEvent('See Dr. Sun', '10-25T11:30'),
  'plumber between 11 and 1 tomorrow': expectEvent('Plumber', '10-24T11:00', {
    end: '2029-10-24T13:00',
  }),
  'sleepover fri 6pm to sat 10am': expectEvent('Sleepover', '10-26T18:00', {
    end: '2029-10-27T10:00',
  }),
  'hike nov 4 at 9 for two and a half hours': expectEvent('Hike', '11-04T09:00', {
    end: '2029-11-04T11:30',
  }),
  'conference december 3rd through the 5th': expectEvent('Conference', '12-03', {
    end: '2029-12-05',
  }),
  'haircut a week from friday at noon': expectEvent('Haircut', '11-02T12:00'),
  'quiz on the twenty eighth at three': expectEvent('Quiz', '10-28T15:00'),
  'review meeting thursday 2pm': expectEvent('Review meeting', '10-25T14:00'),
  'out of town 11/2-11/5': expectEvent('Out of town', '11-02', { end: '2029-11-05' }),
  'dinner at Ruby Tuesday on friday 6pm': expectEvent('Dinner', '10-26T18:00', {
    location: 'Ruby Tuesday',
  }),
  'yoga tuesday at 9am': expectEvent('Yoga', '10-30T09:00'),
  'vet monday at 3 no wait 4': expectEvent('Vet', '10-29T16:00'),
  'remind me in half an hour to move the laundry': expectEvent('Move the laundry', '10-23T10:30'),
  'remind me at 8 to do my chores': expectEvent('Do my chores', '10-23T20:00'),
  'fireworks tonight at midnight': expectEvent('Fireworks', '10-24T00:00'),
  'karate mondays and thursdays 5-6:30': expectEvent('Karate', '10-25T17:00', { repeat: 'weekly' }),
  'pay the nanny on the fifth of every month': expectEvent('Pay the nanny', '11-05', {
    repeat: 'monthly',
  }),
  'camp dec 17-21 9am-3pm': expectEvent('Camp', '12-17T09:00', { repeat: 'daily' }),

  'add milk to shopping': expectItems('Groceries', 'Milk'),
  'we need peanut butter orange juice and toilet paper': expectItems(
    'Groceries',
    'Peanut butter',
    'Orange juice',
    'Toilet paper',
  ),
  'put mac and cheese & rice on the shoping list for tomorrow': expectItems(
    'Groceries',
    'Mac and cheese',
    'Rice',
  ),
  'groceries: 2% milk, crème fraîche, 🍌': expectItems(
    'Groceries',
    '2% milk',
    'Crème fraîche',
    '🍌',
  ),
  'add apples no wait pears': expectItems('Groceries', 'Pears'),
  'add jam to shopping and add tea too': expectItems('Groceries', 'Jam', 'Tea'),
  'add pay rent and book the hall to my todo list': expectItems(
    'Odd jobs',
    'Pay rent',
    'Book the hall',
  ),
  'remind me when I get home to water the ferns': expectItems('Odd jobs', 'Water the ferns'),
  'don’t forget to pack the passports': expectItems('Packing 🧳', 'Passports'),

  'Maya feeds the cat every day except saturday': expectChore(
    'Feed the cat',
    'Maya',
    [1, 2, 3, 4, 5, 7],
  ),
  'jose trash tue/fri 3pts': expectChore('Trash', 'José', [2, 5], 3),
  'chore for me clean the bathroom on weekends': expectChore('Clean the bathroom', 'Alex', [6, 7]),
};

const SENTENCES_BY_KIND = {
  answer: [
    'wats on tmrw',
    'what’s on this month',
    'what’s on the day after tomorrow',
    'show me next week',
    'tomorrow’s appointments',
    'do we need milk',
    'read my list',
    'soccer tomorrow?',
    'the party on friday what time is it',
    'who has the most points',
  ],
  clarify: [
    'add an event',
    'book a haircut',
    'party February 30 at 3',
    'dentist tomorrow at 25:00',
    'remind me two days before the wedding',
    'add widgets',
    'give Maya a chore',
  ],
  none: [
    'will it rain on saturday',
    'turn off the lights at ten pm',
    'see you on monday',
    'mondays are the worst',
    'almost friday',
    'I’m dreading thursday',
    'have coffee ready at six am',
    'weather for sunday at 3pm',
    'print the shopping list',
    'wipe my grocery list',
    'forget about the lunch on friday',
    'I have a headache today',
    'let Peter know dinner is at seven',
    'book a taxi for tomorrow at eight',
    'do not add eggs',
    'start a new list',
    'book club first monday of every month',
    'party in 900 years',
    `${'very '.repeat(30)}long party tomorrow`,
  ],
};

const cases = [
  ...Object.entries(EXPECTED_RESULTS),
  ...Object.entries(SENTENCES_BY_KIND).flatMap(([kind, texts]) =>
    texts.map((text) => [text, { kind }]),
  ),
];

function clearHistory() {
  server.clock.setTime(startMs);
  return owner.api.call(clearMessagesEndpoint, { query: { deviceId: wall.id } });
}

for (const [text, expected] of cases) {
  test(`"${text}" gives ${expected.kind}`, async () => {
    await clearHistory();
    const summary = await getSummary(text);
    assert.deepEqual(summary, { ...summary, ...expected });
  });
}

test('every example that the chat offers is understood', async () => {
  for (const text of EXAMPLE_MESSAGES) assert.match((await getReply(text)).kind, /proposal|answer/);
});

test('a dated sentence that is not understood is offered as an explicit request', async () => {
  const { choices } = await getReply('Maya gets braces monday');
  assert.equal((await getSummary(choices[0])).title, 'Maya gets braces');
});

test('a message of 1,000 repetitive characters gets a reply', async () => {
  for (const unit of ['a', '1 h ', 'and ', 'mon, ', 'no wait ', 'vet at 3 and ']) {
    assert.notEqual((await getReply(unit.repeat(1000).slice(0, 1000))).text, '');
  }
});

test('a pasted notice gives the event without its other sentences', async () => {
  const { title } = await getSummary(
    'Dear parents! Picture day is November 8. Please send a comb.',
  );
  assert.equal(title, 'Picture day');
});

test('a numeric date follows the locale', async () => {
  const british = await createAssistantHousehold(server, 'en-GB');
  assert.equal((await british.getSummary('recital 11/12')).start, '2029-12-11');
  assert.equal((await getSummary('recital 11/12')).start, '2029-11-12');
});

test('any sequence of the words of these sentences gets a reply', async () => {
  const words = [
    ...cases.flatMap(([text]) => text.split(' ')),
    ...'move cancel tick off until every 0 999 31st 2/30 ( [ \\ $& % constructor'.split(' '),
  ];
  await assertProperty(
    asyncProperty(
      array(constantFrom(...words), { minLength: 1, maxLength: 12 }),
      async (sentence) => {
        assert.notEqual((await getReply(sentence.join(' '))).text, '');
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
