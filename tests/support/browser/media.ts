import { setTimeout as sleep } from 'node:timers/promises';

import { eventually } from '../eventually';

/** The fake microphone beeps twice a second, so any second of it holds sound. */
const LISTENING_MS = 1200;
const AUDIBLE_ENERGY = 0.001;

/** Runs in the page, and keeps its connections and captured tracks for the test to look at. */
export function recordMedia() {
  window.connections = [];
  window.captured = [];

  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(Connection, [configuration]) {
      window.connections.push(new Connection(configuration));

      return window.connections.at(-1);
    },
  });

  for (const method of ['getUserMedia', 'getDisplayMedia']) {
    const capture = navigator.mediaDevices[method].bind(navigator.mediaDevices);

    navigator.mediaDevices[method] = async (constraints) => {
      const stream = await capture(constraints);
      window.captured.push(...stream.getTracks());

      return stream;
    };
  }
}

const totalsReceived = (page) =>
  page.evaluate(() => {
    const open = window.connections.filter((one) => one.connectionState === 'connected');

    return Promise.all(
      open.map(async (connection) => {
        const reports = [...(await connection.getStats()).values()];
        const inbound = (kind) =>
          reports.find((report) => report.type === 'inbound-rtp' && report.kind === kind);

        return {
          frames: inbound('video')?.framesDecoded ?? 0,
          energy: inbound('audio')?.totalAudioEnergy ?? 0,
        };
      })
    );
  });

/** Watches and listens for a moment, and counts the people who were seen and heard. */
export async function receivedBy(page) {
  const before = await totalsReceived(page);
  await sleep(LISTENING_MS);
  const after = await totalsReceived(page);

  return {
    pictures: after.filter(({ frames }, index) => frames > before[index]?.frames).length,
    voices: after.filter(({ energy }, index) => energy - before[index]?.energy > AUDIBLE_ENERGY)
      .length,
  };
}

export const untilSeen = (page, people = 1) =>
  eventually('pictures', async () => {
    return (await totalsReceived(page)).filter(({ frames }) => frames > 0).length === people;
  });

/** The labels of the microphones, cameras and screens that the page holds open. */
export const openDevices = (page) =>
  page.evaluate(() =>
    window.captured.filter((track) => track.readyState === 'live').map((track) => track.label)
  );

/** Runs in the page. Makes the second camera red and the screen blue, where the first is green. */
export function colourTheSources() {
  const capture = navigator.mediaDevices.getUserMedia;

  function filledWith(colour) {
    const canvas = document.createElement('canvas');
    const brush = Object.assign(canvas.getContext('2d'), { fillStyle: colour });

    setInterval(() => brush.fillRect(0, 0, canvas.width, canvas.height), 200);

    return canvas.captureStream();
  }

  navigator.mediaDevices.getDisplayMedia = async () => filledWith('blue');
  navigator.mediaDevices.getUserMedia = async (constraints) =>
    window.captured.length > 0 ? filledWith('red') : capture(constraints);
}

/** The strongest colour in each other person's picture, in the order of their seats. */
export const coloursSeenBy = (page) =>
  page.locator('video.remote').evaluateAll((videos) =>
    videos.map((video) => {
      const brush = new OffscreenCanvas(1, 1).getContext('2d');
      brush.drawImage(video, 0, video.videoHeight / 2, 8, 8, 0, 0, 1, 1);

      const [red, green, blue] = brush.getImageData(0, 0, 1, 1).data;

      return ['red', 'green', 'blue'][[red, green, blue].findIndex((level) => level > 100)];
    })
  );
