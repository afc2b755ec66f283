import { ApiError } from '@alcove/shared/contract/errors';
import type { Subscription } from '@alcove/shared/contract/tiers';
import type { Services } from '../services';
import { setSubscription } from './subscriptions';

export async function redeemReceipt(
  services: Services,
  userId: string,
  receipt: string,
): Promise<Subscription> {
  const { purchaseVerifier } = services;
  if (!purchaseVerifier) throw new ApiError(409, 'store_not_connected', 'purchaseVerifier is null');
  const subscription = await purchaseVerifier.verifyReceipt(receipt);
  if (!subscription) throw new ApiError(422, 'receipt_invalid', 'store did not confirm receipt');
  await setSubscription(services, userId, subscription);
  return subscription;
}
