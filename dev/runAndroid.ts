// Builds and starts the debug app, and lets it reach this computer's dev servers as localhost.

import { spawnSync } from 'node:child_process';

import { adb, getAdbPath, tryRunAdbReverse } from '@react-native-community/cli-platform-android';

import { portsAt } from './addresses';

const { web, standIns, auth, firestore } = portsAt(0);

function forwardPorts() {
  for (const device of adb.getDevices(getAdbPath())) {
    [web, standIns, auth, firestore].forEach((port) => tryRunAdbReverse(port, device));
  }
}

forwardPorts();

const command = ['node_modules/react-native/cli.js', 'run-android', ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, command, { stdio: 'inherit' });

// Again, because `run-android` starts an emulator when it finds no device.
forwardPorts();

process.exitCode = status ?? 1;
