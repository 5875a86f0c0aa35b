import { DeviceEventEmitter } from 'react-native';

import { FakeConnection } from '../calls/fakeConnection';

const host = { online: true, address: 1 };
const connections = new Map();
const captures = new Map();
const remoteTracks = new Map();
const trackIdsByStream = new Map();
let capturesOpened = 0;

const emit = (event, body) => Promise.resolve().then(() => DeviceEventEmitter.emit(event, body));

function capture(kind, label) {
  const track = { id: `capture-${(capturesOpened += 1)}`, kind, label, enabled: true };
  captures.set(track.id, track);

  return { ...track, readyState: 'live', remote: false };
}

// A transceiver's id is its place in the connection.
const transceiverAt = (pcId, id) => connections.get(pcId).transceivers[id];

function describeTransceiver(pcId, index) {
  const { direction, sender, receiver } = transceiverAt(pcId, index);
  const rtpParameters = { codecs: [], headerExtensions: [], rtcp: {}, ...sender.getParameters() };
  const part = { id: index, peerConnectionId: pcId, rtpParameters };
  const track = { id: `remote-${pcId}-${index}`, kind: receiver.track.kind, remote: true };

  remoteTracks.set(track.id, receiver.track);

  return {
    transceiverOrder: index,
    transceiver: { peerConnectionId: pcId, direction, sender: part, receiver: { ...part, track } },
  };
}

const described = (sdpInfo) => ({ sdpInfo, transceiversInfo: [] });

const mediaMethods = {
  requestPermission: async () => true,
  getDisplayMedia: async () => ({ streamId: 'stream', track: capture('video', 'screen') }),

  getUserMedia: ({ video }, succeed) =>
    succeed('stream', [
      video ? capture('video', `${video.facingMode} camera`) : capture('audio', 'microphone'),
    ]),

  async mediaStreamTrackApplyConstraints(id, { facingMode }) {
    captures.get(id).label = `${facingMode} camera`;

    return { facingMode };
  },

  mediaStreamTrackSetEnabled: (_pcId, id, enabled) => Object.assign(captures.get(id), { enabled }),
  mediaStreamTrackRelease: (id) => captures.delete(id),
  mediaStreamCreate() {},
  mediaStreamAddTrack: (stream, _pcId, trackId) => trackIdsByStream.set(stream, trackId),

  mediaStreamRemoveTrack(stream, _pcId, trackId) {
    if (captures.has(trackId) || remoteTracks.has(trackId)) trackIdsByStream.delete(stream);
  },

  // As on Android, where this ends the process.
  mediaStreamRelease(stream) {
    if (trackIdsByStream.has(stream)) throw new Error('MediaStreamTrack has been disposed.');
  },
};

const connectionMethods = {
  peerConnectionInit(_configuration, pcId) {
    const connection = new FakeConnection(host)
      .on('connectionstatechange', () => {
        emit('peerConnectionStateChanged', { pcId, connectionState: connection.connectionState });
      })
      .on('icecandidate', () => {
        const sdp = connection.localDescription;
        emit('peerConnectionIceGatheringChanged', { pcId, iceGatheringState: 'complete', sdp });
      });

    return connections.set(pcId, connection);
  },

  createDataChannel(pcId) {
    const reactTag = `channel-${pcId}`;

    connections
      .get(pcId)
      .createDataChannel()
      .on('open', () => emit('dataChannelStateChanged', { reactTag, state: 'open' }))
      .on('message', ({ data }) => emit('dataChannelReceiveMessage', { reactTag, data }));

    return { peerConnectionId: pcId, reactTag, readyState: 'connecting' };
  },

  peerConnectionAddTransceiver(pcId, { type, init }) {
    connections.get(pcId).addTransceiver(type, init);

    return describeTransceiver(pcId, connections.get(pcId).transceivers.length - 1);
  },

  async peerConnectionSetLocalDescription(pcId, description) {
    await connections.get(pcId).setLocalDescription(description);

    return described(description);
  },

  async peerConnectionSetRemoteDescription(pcId, description) {
    const connection = connections.get(pcId);
    const known = connection.transceivers.length;

    await connection.setRemoteDescription(description);
    const all = connection.transceivers.map((_one, index) => describeTransceiver(pcId, index));

    return { ...described(description), newTransceivers: all.slice(known) };
  },

  peerConnectionCreateOffer: (pcId) => connections.get(pcId).createOffer().then(described),
  peerConnectionCreateAnswer: (pcId) => connections.get(pcId).createAnswer().then(described),
  peerConnectionSetConfiguration() {},
  peerConnectionClose: (pcId) => connections.get(pcId).close(),
  dataChannelSend: (pcId, _reactTag, data) => connections.get(pcId).channel.send(data),

  peerConnectionGetStats: async (pcId) =>
    JSON.stringify(Object.entries(await connections.get(pcId).getStats())),

  transceiverSetDirection: async (pcId, id, direction) =>
    Object.assign(transceiverAt(pcId, id), { direction }),

  senderReplaceTrack: (pcId, id, trackId) =>
    transceiverAt(pcId, id).sender.replaceTrack(captures.get(trackId)),

  senderSetParameters: async (_pcId, _id, parameters) => parameters,
};

/** The native half of react-native-webrtc, which can connect to a fake device. */
export const webRtc = {
  nativeModule: { addListener() {}, removeListeners() {}, ...mediaMethods, ...connectionMethods },

  openStreams: () => trackIdsByStream.size,
  openDevices: () => Array.from(captures.values(), ({ label }) => label),

  /** The label of the other person's device that a video view shows, if it shows one. */
  remotePictureAt: (streamUrl) => remoteTracks.get(trackIdsByStream.get(streamUrl))?.playing(),

  systemStops(label) {
    const track = [...captures.values()].find((one) => one.label === label);

    return emit('mediaStreamTrackEnded', { trackId: track.id });
  },
};
