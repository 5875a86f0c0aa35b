// Firebase runs this before it deploys the functions.

import { readFile, rm } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { checkSettings, readAppSettings } from '@farline/common/appSettings';

import appSettings from '../app.settings.json';
import { publicSettings } from '../functions/src/core/settings';
import { assertNothingFromDev } from './assertNothingFromDev';
import { runScript } from './runScript';
import { buildServer, RELEASE_PAGES } from './server/buildServer';

const DIRECTORY = 'functions/lib';

runScript(async () => {
  const { firebase } = readAppSettings(appSettings);
  const { GCLOUD_PROJECT: target = firebase.projectId } = process.env;

  if (target !== firebase.projectId) {
    throw new Error(
      `This deploys to ${target}, but app.settings.json names ${firebase.projectId}.`
    );
  }

  const envFile = `functions/.env.${firebase.projectId}`;
  checkSettings(envFile, publicSettings, parseEnv(await readFile(envFile, 'utf8')));

  await rm(DIRECTORY, { recursive: true, force: true });

  const sources = await buildServer({
    entry: 'functions/src/index.ts',
    directory: DIRECTORY,
    pages: {
      ...RELEASE_PAGES,
      firebase: { ...firebase, authDomain: `${firebase.projectId}.firebaseapp.com` },
    },
  });

  assertNothingFromDev(sources);
});
