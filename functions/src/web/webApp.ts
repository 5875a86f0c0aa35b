import express, { type Express } from 'express';

import { carrierEventRoute } from '../carrier-events/route';
import type { Deps } from '../core/deps';
import { voicemailAudioRoute } from '../numbers/voicemailAudio';
import { appLinkRoutes } from './appLinks';
import { callableRoutes } from './callables';
import { pageRoutes } from './pages';

/** One origin for everything, so the warm instance that served a page also answers its calls. */
export function createWebApp(deps: Deps): Express {
  return express()
    .disable('x-powered-by')
    .use('/api', callableRoutes(deps))
    .use('/.well-known', appLinkRoutes(deps))
    .post('/carrier/events', carrierEventRoute(deps))
    .get('/voicemail/:token', voicemailAudioRoute(deps))
    .use(pageRoutes(deps));
}
