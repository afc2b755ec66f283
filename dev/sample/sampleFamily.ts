import type { Account } from '../server/accounts';
import type { DevServer } from '../server/devServer';

/** The people and devices that each part of the sample data refers to. */
export interface SampleFamily {
  server: DevServer;
  owner: Account;
  member: Account;
  samId: string;
  leoId: string;
  frameId: string;
}
