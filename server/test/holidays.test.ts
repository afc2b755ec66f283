import { createOwner } from '@alcove/dev/server/accounts';
import { listHolidaysEndpoint } from '@alcove/shared/contract/holidays';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server';

const owner = await createOwner(await startTestServer(), { tier: 'none' });

async function listHolidayDates(country: string, year: number, name = /./) {
  const holidays = await owner.api.call(listHolidaysEndpoint, { query: { country, year } });
  return holidays.filter((holiday) => name.test(holiday.name)).map(({ date }) => date);
}

test('public holidays are listed and observances are not', async () => {
  assert.deepEqual(await listHolidayDates('US', 2027, /^Thanksgiving|Valentine/), ['2027-11-25']);
});

test("a holiday keeps its country's date far from the server's zone", async () => {
  assert.deepEqual(await listHolidayDates('NZ', 2026, /Waitangi/), ['2026-02-06']);
});

test('a holiday of several days has an entry for each', async () => {
  assert.equal((await listHolidayDates('KR', 2026, /Korean New Year/)).length, 3);
});

test('a country without holiday data has none', async () => {
  assert.deepEqual(await listHolidayDates('ZZ', 2027), []);
});

test('an unsupported year is refused', async () => {
  await assert.rejects(listHolidayDates('US', 9999), { status: 400 });
});
