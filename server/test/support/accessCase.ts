import type { Account } from '@alcove/dev/server/accounts';
import type { Actor } from '@alcove/dev/server/actor';
import type { DevServer } from '@alcove/dev/server/devServer';
import type { Endpoint } from '@alcove/shared/contract/endpoint';

export interface AccessRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object | FormData;
}

/** One row of the access table. */
export interface AccessCase {
  endpoint: Endpoint;
  /** Builds a valid request about a new household on the AI tier, whose `wall` is a frame. */
  buildRequest?(household: {
    server: DevServer;
    owner: Account;
    member: Account;
    wall: Actor;
  }): AccessRequest | Promise<AccessRequest>;
  expectedStatuses: [nobody: number, member: number, wall: number, otherOwner: number];
}
