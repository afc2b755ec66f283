import type { ApiClient } from '@alcove/shared/api/client';
import type { CopyStorage, KeyValueStorage } from '@alcove/shared/sync/storage';
import { createContext, use, type ComponentType } from 'react';
import type { Billing } from './billing';
import type { Bluetooth } from './bluetooth';
import type { Gallery } from './gallery';
import type { Speech } from './speech';
import type { UploadFiles } from './uploadFiles';

export type SecureStore = Omit<KeyValueStorage, 'getAllKeys'>;

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves to false when cancelled or dismissed. */
  confirm(options: DialogOptions): Promise<boolean>;
}

/** The picker is open while mounted. Values are `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface CrashReporter {
  recordError(error: unknown): void;
  setUserId(userId: string | null): void;
}

/** What an entry point hands to the app. Only `services/native` imports native-only modules. */
export interface AppServices {
  apiUrl: string;
  secureStore: SecureStore;
  keyValueStorage: KeyValueStorage;
  copyStorage: CopyStorage;
  dialogs: Dialogs;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createBilling: (api: ApiClient) => Billing;
  bluetooth: Bluetooth;
  shareLink: (url: string) => Promise<void>;
  crashReporter: CrashReporter;
  gallery: Gallery;
  uploadFiles: UploadFiles;
  /** Shows a sign-in page. Resolves to the address that it returned to, unless it was closed. */
  openAuthSession: (url: string) => Promise<string | undefined>;
  speech: Speech;
  openSystemSettings: () => void;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
