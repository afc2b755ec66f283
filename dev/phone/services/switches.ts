import type { SwitchName } from '../switchLabels';

let enabledSwitches: SwitchName[] = [];

addEventListener('message', ({ data }: MessageEvent<{ enabledSwitches?: SwitchName[] } | null>) => {
  enabledSwitches = data?.enabledSwitches ?? enabledSwitches;
});

export function isSwitchEnabled(name: SwitchName): boolean {
  return enabledSwitches.includes(name);
}
