import type { Subscription } from '@alcove/shared/contract/tiers';

export interface PurchaseVerifier {
  /** Returns the subscription that the store confirms for `receipt`, or null if it confirms none. */
  verifyReceipt(receipt: string): Promise<Subscription | null>;
}
