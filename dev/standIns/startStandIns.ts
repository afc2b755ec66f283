import type { DevServerOptions } from '../server/devServer';
import { startCalendarProviders } from './calendars/calendarProviders';
import { startForecastServer } from './forecastServer';
import { startLanguageModelServer } from './languageModelServer';
import type { StandIn } from './standIn';

function mergeServerOptions(standIns: StandIn[]): DevServerOptions {
  return standIns.reduce<DevServerOptions>(
    (merged, { serverOptions }) => ({
      ...merged,
      ...serverOptions,
      settings: { ...merged.settings, ...serverOptions.settings },
    }),
    {},
  );
}

/** Starts the stand-in of every outside service, for the workbench and the browser tests. */
export async function startStandIns({ calendarPort = 0 } = {}) {
  const standInsByName = {
    calendars: await startCalendarProviders(calendarPort),
    forecasts: await startForecastServer(),
    languageModel: await startLanguageModelServer(),
  };
  const standIns = Object.values<StandIn>(standInsByName);
  return {
    ...standInsByName,
    serverOptions: mergeServerOptions(standIns),
    controls: standIns.flatMap(({ controls }) => controls),
    close: () => Promise.all(standIns.map((standIn) => standIn.close())),
  };
}
