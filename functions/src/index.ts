import path from 'node:path';

import { readAppSettings } from '@farline/common/appSettings';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { onInit } from 'firebase-functions/core';
import { defineInt, defineSecret } from 'firebase-functions/params';

import appSettings from '../../app.settings.json';
import type { ServerSettings } from './core/deps';
import { readSettings, secretSettings } from './core/settings';
import { createFunctions } from './createFunctions';
import { createTaskQueueScheduler } from './seams/taskQueueScheduler';
import {
  unavailableCarrier,
  unavailablePushSender,
  unavailableReceiptVerifier,
} from './seams/unavailable';

const app = initializeApp();

let settings: ServerSettings;

onInit(() => {
  settings = readSettings(process.env, readAppSettings(appSettings).webOrigin);
});

export const { web, sweep, checkBalance, debitCall, endAppRing, endNumberRing, purgeAccount } =
  createFunctions(
    {
      db: getFirestore(app),
      auth: getAuth(app),
      clock: { now: Date.now },
      scheduler: createTaskQueueScheduler(getFunctions(app)),
      pagesDirectory: path.join(__dirname, 'pages'),
      settings: () => settings,

      // An operator's adapters replace these three.
      carrier: unavailableCarrier,
      receipts: unavailableReceiptVerifier,
      push: unavailablePushSender,
    },
    {
      secrets: Object.keys(secretSettings.shape).map((name) => defineSecret(name)),
      minInstances: defineInt('WEB_MIN_INSTANCES', { default: 1 }),
    }
  );
