import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Stops the screen from locking until `transfer` settles, because a locked phone suspends the app. */
export function keepAwakeUntil<Result>(transfer: Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  // Android rejects both calls while it has no activity, which must not fail the transfer.
  Promise.allSettled([activateKeepAwakeAsync(tag), transfer])
    .then(() => deactivateKeepAwake(tag))
    .catch(() => undefined);
  return transfer;
}
