import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import cors from 'cors';
import express, { type RequestHandler } from 'express';

import { originOf } from '../addresses';
import { createMovableClock } from '../clock/movableClock';
import { carrierCommands } from '../phone-network/carrierCommands';
import { createEventOutbox } from '../phone-network/eventOutbox';
import { createNumberPool } from '../phone-network/numberPool';
import { outsideCommands } from '../phone-network/outsideCommands';
import { createPhoneNetwork } from '../phone-network/phoneNetwork';
import { createRecordings } from '../phone-network/recordings';
import { pushCommands } from '../push/pushCommands';
import { storeCommands } from '../store/storeCommands';
import { clockCommands } from './clockCommands';
import { commandRoutes, reportFailure } from './commandRoutes';
import { pageRoutes } from './pageRoutes';
import { openSavedList } from './savedList';

export interface StandInOptions {
  /** 0 takes any free port. */
  port: number;
  /** Where the phone network posts its signed events. */
  carrierEventsUrl: string;
  /** Keeps purchases, rented numbers, recordings and push tokens between runs. */
  dataDirectory: string;
}

export interface StandIns {
  origin: string;
  stop(): Promise<void>;
}

const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

// A client that reused a connection just as the server closed it would see its command fail.
const closeAfterReply: RequestHandler = (_request, response, next) => {
  response.set('connection', 'close');
  next();
};

export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const inData = (name: string) => path.resolve(options.dataDirectory, name);
  mkdirSync(inData('recordings'), { recursive: true });

  const clock = createMovableClock();
  const outbox = createEventOutbox(options.carrierEventsUrl);
  const network = createPhoneNetwork({
    clock,
    emit: outbox.send,
    numbers: createNumberPool(openSavedList(inData('rentals.json'))),
    recordings: createRecordings(inData('recordings')),
  });

  const server = express()
    .use(closeAfterReply, cors({ origin: LOCAL_PAGES }), express.json())
    .use(commandRoutes(clockCommands(clock, outbox)))
    .use('/carrier', commandRoutes(carrierCommands(network)))
    .use('/recordings', express.static(inData('recordings')))
    .use('/outside', commandRoutes(outsideCommands(network)))
    .use('/store', commandRoutes(storeCommands(clock, openSavedList(inData('purchases.json')))))
    .use('/push', commandRoutes(pushCommands(clock, openSavedList(inData('installs.json')))))
    .use('/phone', pageRoutes('Outside phone', 'outside-phone'))
    .use(pageRoutes('Farline stand-ins', 'control-panel'))
    .use(reportFailure)
    .listen(options.port, '127.0.0.1');

  await once(server, 'listening');

  return {
    origin: originOf((server.address() as AddressInfo).port),

    async stop() {
      outbox.stop();
      server.close();
      server.closeAllConnections();

      await Promise.all([once(server, 'close'), network.audio.stop()]);
    },
  };
}
