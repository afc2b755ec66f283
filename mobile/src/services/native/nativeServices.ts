import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { createServerBilling } from '../billing';
import type { AppServices } from '../services';
import { createCrashReporter } from './crashReporter';
import { nativeBluetooth } from './nativeBluetooth';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDialogs } from './nativeDialogs';
import { nativeGallery } from './nativeGallery';
import { nativeSpeech } from './nativeSpeech';
import { nativeUploadFiles } from './nativeUploadFiles';
import { openAuthSession } from './openAuthSession';
import { shareLink } from './shareLink';
import { openSqliteCopyStorage } from './sqliteCopyStorage';

export function createNativeServices(): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  // On iOS, NetInfo would poll a Google server for a reachability flag that the app does not read.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    keyValueStorage: AsyncStorage,
    copyStorage: openSqliteCopyStorage(),
    dialogs: nativeDialogs,
    DateTimePicker: NativeDateTimePicker,
    createBilling: createServerBilling,
    bluetooth: nativeBluetooth,
    shareLink,
    crashReporter: createCrashReporter(),
    gallery: nativeGallery,
    uploadFiles: nativeUploadFiles,
    openAuthSession,
    speech: nativeSpeech,
    openSystemSettings: () => void Linking.openSettings(),
  };
}
