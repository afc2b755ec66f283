import { DAY_MS, HOUR_MS } from '@alcove/shared/calendar/dates';
import express from 'express';
import { z } from 'zod';
import { listenOnLoopback } from '../server/listen';
import type { StandIn } from './standIn';

const MODES = ['working', 'stalled', 'failing'] as const;
const WEATHER_CODES = [0, 2, 61, 1, 3, 80, 2, 95, 0, 45, 51];
const HOURS_PER_DAY = 24;

const querySchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  hourly: z
    .string()
    .transform((names) => names.split(','))
    .pipe(z.array(z.enum(['temperature_2m', 'weather_code', 'is_day']))),
  timeformat: z.literal('unixtime'),
  past_days: z.coerce.number().int().min(0).max(92).default(0),
  forecast_days: z.coerce.number().int().min(0).max(16).default(7),
});

/** Deterministic weather: cooler towards the poles, warmest mid-afternoon, a new sky each day. */
export function simulateWeather(latitude: number, longitude: number, instantMs: number) {
  const solarHours = Math.floor(instantMs / HOUR_MS) + Math.round(longitude / 15);
  const hour = solarHours % HOURS_PER_DAY;
  const dailyCycle = Math.cos(((hour - 15) / HOURS_PER_DAY) * 2 * Math.PI);
  return {
    temperature_2m: Number((30 - Math.round(Math.abs(latitude)) * 0.4 + 5 * dailyCycle).toFixed(1)),
    weather_code: WEATHER_CODES[Math.floor(solarHours / HOURS_PER_DAY) % WEATHER_CODES.length],
    is_day: Number(hour >= 6 && hour < 19),
  };
}

function buildForecastBody(query: z.infer<typeof querySchema>) {
  const { latitude, longitude } = query;
  const startMs = (Math.floor(Date.now() / DAY_MS) - query.past_days) * DAY_MS;
  const length = (query.past_days + query.forecast_days) * HOURS_PER_DAY;
  const instants = Array.from({ length }, (_, index) => startMs + index * HOUR_MS);
  const hours = instants.map((instantMs) => simulateWeather(latitude, longitude, instantMs));
  const variables = query.hourly.map((name) => [name, hours.map((hour) => hour[name])] as const);
  const time = instants.map((instantMs) => instantMs / 1000);
  return {
    latitude,
    longitude,
    utc_offset_seconds: 0,
    hourly: { time, ...Object.fromEntries(variables) },
  };
}

/** Speaks the part of Open-Meteo's protocol that Alcove uses. */
export async function startForecastServer() {
  const state = { mode: 'working' as (typeof MODES)[number], requestCount: 0 };
  const app = express().get('/v1/forecast', (request, response) => {
    state.requestCount += 1;
    if (state.mode === 'stalled') return;
    const query = querySchema.safeParse(request.query);
    if (state.mode === 'failing') response.status(500).json({ error: true, reason: 'Failure' });
    else if (query.success) response.json(buildForecastBody(query.data));
    else response.status(400).json({ error: true, reason: z.prettifyError(query.error) });
  });
  const server = await listenOnLoopback(app);
  const standIn: StandIn = {
    serverOptions: { settings: { WEATHER_URL: server.url } },
    controls: [
      {
        label: 'Forecasts',
        options: MODES,
        getValue: () => state.mode,
        setValue(value) {
          state.mode = z.enum(MODES).parse(value);
        },
      },
    ],
    close: () => server.close(),
  };
  return { ...standIn, state };
}
