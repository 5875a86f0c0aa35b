import type { FunctionName, ReplyOf, RequestOf } from '@farline/common/api';

import type { Task } from '../seams/scheduler';
import type { Deps } from './deps';

/** What a verified ID token says. */
export interface Identity {
  userId: string;
  /** How long ago the user last proved who they are. */
  signInAgeMs: number;
}

export interface Caller {
  identity: Identity | null;
  /** The network address, for rate limits. */
  address: string;
}

export type Handler<Name extends FunctionName> = (
  deps: Deps,
  request: RequestOf<Name>,
  caller: Caller
) => Promise<ReplyOf<Name>>;

export type TaskHandler = (deps: Deps, task: Task) => Promise<void>;

/** Runs every minute, and settles what a lost task or event left behind. */
export type Sweep = (deps: Deps) => Promise<void>;

export type Handlers = { [Name in FunctionName]: Handler<Name> };

/** The most documents that one run of a sweep takes on. */
export const SWEEP_BATCH = 500;
