import { createOwner } from '@alcove/dev/server/accounts';
import { simulateWeather, startForecastServer } from '@alcove/dev/standIns/forecastServer';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@alcove/shared/calendar/dates';
import { getWeatherEndpoint } from '@alcove/shared/contract/weather';
import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { createTime } from '../../shared/test/support/calendar';
import { weatherCache } from '../src/models/weatherCache';
import { toForecastCode } from '../src/services/weather/wmoCodes';
import { startTestServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const upstream = await startForecastServer();
const server = await startTestServer(upstream.serverOptions);
after(() => upstream.close());
const owner = await createOwner(server);

test('every WMO code that Open-Meteo sends has its condition', () => {
  const codesByCondition = {
    clear: [0, 1],
    partlyCloudy: [2],
    cloudy: [3],
    fog: [45, 48],
    drizzle: [51, 53, 55, 56, 57],
    rain: [61, 63, 65, 66, 67, 80, 81, 82],
    snow: [71, 73, 75, 77, 85, 86],
    thunder: [95, 96, 99],
  };
  for (const [condition, codes] of Object.entries(codesByCondition)) {
    assert.deepEqual(new Set(codes.map(toForecastCode)), new Set([condition]));
  }
});

describe('GET /weather', () => {
  const atMs = Date.now() + 2 * DAY_MS;
  const getWeather = (query = {}, { api } = owner) =>
    api.call(getWeatherEndpoint, {
      query: { lat: 39.8, lon: -89.64, at: new Date(atMs).toISOString(), ...query },
    });

  beforeEach(async () => {
    Object.assign(upstream.state, { mode: 'working', requestCount: 0 });
    await server.services.database.delete(weatherCache);
  });

  test('returns the hour that contains the instant', async () => {
    const { temperature_2m, weather_code, is_day } = simulateWeather(39.8, -89.64, atMs);
    assert.deepEqual(await getWeather(), {
      tempC: temperature_2m,
      code: toForecastCode(weather_code),
      isDay: is_day === 1,
    });
  });

  test('covers the end of the seventh day', async () => {
    assert.notEqual(
      await getWeather({ at: new Date(Date.now() + 8 * DAY_MS).toISOString() }),
      null,
    );
  });

  test('has no forecast a month ahead', async () => {
    assert.equal(await getWeather({ at: new Date(Date.now() + 30 * DAY_MS).toISOString() }), null);
  });

  test('concurrent requests for different hours make one upstream call', async () => {
    const hours = Array.from({ length: 30 }, (_, index) => new Date(atMs + index * HOUR_MS));
    const forecasts = await Promise.all(
      hours.map((hour) => getWeather({ at: hour.toISOString() })),
    );
    assert.ok(forecasts.every(Boolean));
    assert.equal(upstream.state.requestCount, 1);
  });

  test('the cache lasts three hours', async () => {
    await getWeather();
    server.clock.advanceTime(3 * HOUR_MS - MINUTE_MS);
    await getWeather();
    assert.equal(upstream.state.requestCount, 1);

    server.clock.advanceTime(MINUTE_MS);
    await getWeather();
    assert.equal(upstream.state.requestCount, 2);
  });

  test('a failure is retried only after a minute', async () => {
    upstream.state.mode = 'failing';
    await assert.rejects(getWeather(), { code: 'weather_unavailable' });
    upstream.state.mode = 'working';
    await assert.rejects(getWeather(), { code: 'weather_unavailable' });

    server.clock.advanceTime(MINUTE_MS);
    assert.notEqual(await getWeather(), null);
  });

  test('stalled calls hold no database connection, and time out', async () => {
    upstream.state.mode = 'stalled';
    const placeCount = 2 * server.services.database.$client.options.max;
    let settledCount = 0;
    const requests = Array.from({ length: placeCount }, (_, lat) =>
      assert.rejects(getWeather({ lat }), { status: 503 }).finally(() => (settledCount += 1)),
    );
    await waitUntil(() => upstream.state.requestCount === placeCount);
    assert.equal(settledCount, 0);
    await Promise.all(requests);
  });

  test('needs Premium', async () => {
    const regularOwner = await createOwner(server, { tier: 'regular' });
    await assert.rejects(getWeather({}, regularOwner), { code: 'tier_required' });
  });

  for (const query of [
    { lat: 91 },
    { lat: '' },
    { lon: 'east' },
    { lon: undefined },
    { at: 'soon' },
  ]) {
    test(`refuses ${Object.entries(query).map(([name, value]) => `${name}=${value}`)}`, async () => {
      await assert.rejects(getWeather(query), { status: 400 });
    });
  }
});

describe('a saved location', () => {
  const createEvent = (text: string, place = null) =>
    owner.createRecord('event', {
      title: 'Swim',
      time: createTime('2027-01-05 16:00'),
      location: { text, place },
    });
  const readPlace = async (id: string) =>
    (await owner.pullRecords()).get('event', id).location.place;

  test('gets the coordinates of the town that it names', async () => {
    const id = await createEvent('City pool, Springfield IL');
    assert.deepEqual(await readPlace(id), {
      name: 'Springfield, IL',
      lat: 39.80172,
      lon: -89.64371,
    });
  });

  test('keeps a town that the user chose', async () => {
    const place = { name: 'Chatham, IL', lat: 39.68, lon: -89.7 };
    assert.deepEqual(await readPlace(await createEvent('City pool, Springfield IL', place)), place);
  });

  test('loses its coordinates when the new text names no town', async () => {
    const id = await createEvent('City pool, Springfield IL');
    const fields = { location: { text: 'the rink', place: null } };
    await owner.submitChanges([{ resource: 'event', id, action: 'update', fields }]);
    assert.equal(await readPlace(id), null);
  });
});
