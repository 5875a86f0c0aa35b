import type { FunctionName, ReplyOf, RequestOf } from '@farline/common/api';

import type { Task } from '../seams/scheduler';
import type { Deps } from './deps';

/** What a verified ID token says. */
export interface Identity {
  userId: string;
  email: string;
  signedInAt: number;
}

export interface Caller {
  identity: Identity | null;
  /** The network address, for rate limits. */
  address: string;
  /** The Origin header. Browsers always send it, and the phone app never does. */
  origin: string | null;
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
