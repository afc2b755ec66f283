import { adjustVolume, requestSleep, wakeBriefly } from '../device/overrideStore';
import {
  pauseFrame,
  playLatestVideo,
  resumeFrame,
  showNextSlide,
  showPreviousSlide,
  stopVideo,
} from '../frame/frameControls';
import { i18n } from '../locales/i18n';
import type { Command } from './phrases';

const VOLUME_STEPS = { louder: 20, quieter: -20 };

const ACTIONS = {
  next: showNextSlide,
  previous: showPreviousSlide,
  pause: pauseFrame,
  resume: resumeFrame,
  stop: stopVideo,
  wake: wakeBriefly,
  sleep: () => {
    stopVideo();
    requestSleep();
  },
};

/** Carries out `command` and returns the text that acknowledges it. */
export function runCommand(command: Command, volumeSetting: number): string {
  switch (command) {
    case 'louder':
    case 'quieter':
      return i18n.t('voice:done.volume', {
        volume: adjustVolume(volumeSetting, VOLUME_STEPS[command]),
      });
    case 'playLatestVideo':
      return i18n.t(playLatestVideo() ? 'voice:done.playLatestVideo' : 'voice:noVideo');
    default:
      ACTIONS[command]();
      return i18n.t(`voice:done.${command}`);
  }
}
