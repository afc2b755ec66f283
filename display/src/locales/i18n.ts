import { PROPOSAL_STRINGS } from '@alcove/shared/assistant/proposalStrings';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import calendar from './en/calendar.json';
import common from './en/common.json';
import frame from './en/frame.json';
import panels from './en/panels.json';
import voice from './en/voice.json';

const en = { calendar, common, frame, panels, proposals: PROPOSAL_STRINGS, voice };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// React renders strings as text, so HTML escaping would show as entities.
void i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  interpolation: { escapeValue: false },
});
