import { EventEmitter } from 'node:events';

import { NO_MEDIA } from '../../../dev/phone-network/testNumbers';

const everyConnection = [];

class Listened extends EventEmitter {
  addEventListener = this.on;
}

/** Call it when a network changes, so that whatever waited for a path goes through. */
export const retryPaths = () => everyConnection.forEach((connection) => connection.tryPath());

/**
 * A peer connection in memory. Traffic flows while both hosts are online, at the addresses that
 * they last gave each other. A line with no data channel is taken to lead to the carrier.
 */
export class FakeConnection extends Listened {
  connectionState = 'new';
  localDescription = null;
  transceivers = [];
  candidates = [];
  channel = null;
  undelivered = [];
  remote = null;
  bytesReceived = 0;

  constructor(host) {
    super();
    this.host = host;
    this.id = everyConnection.push(this) - 1;
  }

  addTransceiver(kind, { direction }) {
    const parameters = { encodings: [{ active: true }] };

    const sender = {
      track: null,
      replaceTrack: async (track) => void (sender.track = track),
      getParameters: () => parameters,
      setParameters: async (changed) => void Object.assign(parameters, changed),
    };
    const track = { kind, playing: () => (this.hasPath() ? this.peer().sending(kind) : null) };

    this.transceivers.push({ direction, sender, receiver: { track } });

    return this.transceivers.at(-1);
  }

  createDataChannel() {
    const send = (data) => {
      this.undelivered.push(data);
      void Promise.resolve().then(() => this.tryPath());
    };

    return (this.channel = Object.assign(new Listened(), { readyState: 'connecting', send }));
  }

  async createOffer() {
    const sdp = JSON.stringify({ id: this.id, address: this.host.address });

    return { sdp: this.channel ? sdp : NO_MEDIA };
  }

  async setLocalDescription(description) {
    this.localDescription = description;
    this.emit('icecandidate', { candidate: null });
  }

  async setRemoteDescription({ sdp }) {
    if (!this.channel) return this.becomeConnected();

    this.remote = JSON.parse(sdp);
    if (this.transceivers.length === 0) {
      ['audio', 'video'].forEach((kind) => this.addTransceiver(kind, { direction: 'recvonly' }));
    }

    retryPaths();
  }

  async addIceCandidate(candidate) {
    if (!this.remote) throw new Error('A candidate came before its description');

    this.candidates.push(candidate);
  }

  async getStats() {
    if (this.hasPath()) this.bytesReceived += 1;

    return [{ type: 'transport', bytesReceived: this.bytesReceived }];
  }

  createAnswer = this.createOffer;
  getTransceivers = () => this.transceivers;
  setConfiguration = () => {};
  close = () => void (this.connectionState = 'closed');

  peer = () => everyConnection[this.remote?.id];

  /** The label of the device whose sound or picture goes out. */
  sending(kind) {
    const { direction, sender } = this.transceivers.find((one) => one.receiver.track.kind === kind);
    const isOn = sender.getParameters().encodings[0].active && sender.track?.enabled;

    return direction === 'sendrecv' && isOn ? sender.track.label : null;
  }

  hasPath() {
    const reaches = (from, to) =>
      from.remote?.address === to.host.address &&
      to.host.online &&
      !to.host.firewalled &&
      to.connectionState !== 'closed';

    return this.peer()?.peer() === this && reaches(this, this.peer()) && reaches(this.peer(), this);
  }

  becomeConnected() {
    this.connectionState = 'connected';
    this.emit('connectionstatechange');
  }

  tryPath() {
    if (!this.hasPath()) return;

    if (this.connectionState === 'new') {
      this.becomeConnected();
      this.channel.readyState = 'open';
      this.channel.emit('open');
    }

    this.undelivered.splice(0).forEach((data) => this.peer().channel.emit('message', { data }));
  }
}
