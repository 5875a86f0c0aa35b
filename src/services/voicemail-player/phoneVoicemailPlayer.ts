import pLimit from 'p-limit';

import { type Player, type PlayerListeners, setUpTrackPlayer } from './trackPlayer';
import type { Playback, VoicemailPlayer } from './voicemailPlayer';

export function createPhoneVoicemailPlayer(): VoicemailPlayer {
  const watchers = new Set<(playback: Playback) => void>();
  let player: Player | null = null;
  /** Null while nothing is loaded. */
  let playback: Playback | null = null;

  // Out of order, a voicemail that was still loading could start after a call had stopped it.
  const inOrder = pLimit(1);

  function update(change: Partial<Playback>) {
    if (!playback) return;

    const latest = { ...playback, ...change };
    playback = latest;
    watchers.forEach((watcher) => watcher(latest));
  }

  function ifLoaded(act: (loaded: Player) => Promise<void>) {
    return inOrder(async () => {
      if (player && playback) await act(player);
    });
  }

  const pause = () => ifLoaded((loaded) => loaded.pause());

  const resume = () =>
    ifLoaded(async (loaded) => {
      if (playback?.state === 'finished') await loaded.seekTo(0);
      await loaded.play();
    });

  const seek = (seconds: number) =>
    ifLoaded(async (loaded) => {
      // A finished player is still set to play, and would start again as soon as it is moved.
      if (playback?.state === 'finished') {
        await loaded.pause();
        update({ state: 'paused' });
      }

      await loaded.seekTo(seconds);
      update({ positionSeconds: seconds });
    });

  const listeners: PlayerListeners = {
    onState: (state) => update({ state }),
    onPosition: (positionSeconds) => update({ positionSeconds }),
    onRemotePlay: () => void resume(),
    onRemotePause: () => void pause(),
    onRemoteSeek: (seconds) => void seek(seconds),
  };

  return {
    pause,
    resume,
    seek,

    play: (track) =>
      inOrder(async () => {
        player ??= await setUpTrackPlayer(listeners);
        playback = { state: 'playing', positionSeconds: 0 };

        await player.load(track);
        await player.play();
      }),

    stop: () =>
      ifLoaded(async (loaded) => {
        playback = null;
        await loaded.reset();
      }),

    watch(watcher) {
      watchers.add(watcher);

      return () => watchers.delete(watcher);
    },
  };
}
