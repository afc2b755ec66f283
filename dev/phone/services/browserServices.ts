import { openIndexedDbStorage } from '@alcove/display/storage/indexedDbStorage';
import type { AppServices } from '@alcove/mobile/services/services';
import { openBrowserAuthSession } from './browserAuthSession';
import { browserBluetooth } from './browserBluetooth';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserGallery } from './browserGallery';
import { createBrowserUploadFiles } from './browserUploadFiles';
import { createLocalBilling } from './localBilling';
import { isSwitchEnabled } from './switches';
import { browserSpeech } from './browserSpeech';

interface BrowserServicesOptions {
  apiUrl: string;
  /** Separates the data of the workbench's panes, which share one origin. */
  storageName: string;
}

export function createBrowserServices({
  apiUrl,
  storageName,
}: BrowserServicesOptions): AppServices {
  const { copyStorage, keyValueStorage } = openIndexedDbStorage(storageName);
  return {
    apiUrl,
    secureStore: keyValueStorage,
    keyValueStorage,
    copyStorage,
    dialogs: {
      confirm: ({ title, message = '' }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
    },
    DateTimePicker: BrowserDateTimePicker,
    createBilling: (api) => createLocalBilling(api, keyValueStorage, isSwitchEnabled),
    bluetooth: browserBluetooth,
    shareLink: (url) => Promise.resolve(void prompt('A phone opens its share sheet here.', url)),
    crashReporter: { recordError: console.error, setUserId: () => undefined },
    gallery: browserGallery,
    uploadFiles: createBrowserUploadFiles(storageName),
    openAuthSession: openBrowserAuthSession,
    speech: browserSpeech,
    openSystemSettings: () => alert('A phone opens its system settings here.'),
  };
}
