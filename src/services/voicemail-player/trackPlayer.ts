import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategoryMode,
  State,
} from 'react-native-track-player';

import type { Playback } from './voicemailPlayer';

export type Player = typeof TrackPlayer;

export interface PlayerListeners {
  onState(state: Playback['state']): void;
  onPosition(seconds: number): void;
  /** From the lock screen, the notification or a headset. */
  onRemotePlay(): void;
  onRemotePause(): void;
  onRemoteSeek(seconds: number): void;
}

const PROGRESS_INTERVAL_SECONDS = 0.25;

const PLAYBACK_STATES: Partial<Record<State, Playback['state']>> = {
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Ended]: 'finished',
  [State.Error]: 'failed',
};

function listen(listeners: PlayerListeners) {
  TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
    const playbackState = PLAYBACK_STATES[state];
    if (playbackState) listeners.onState(playbackState);
  });
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) =>
    listeners.onPosition(position)
  );
  TrackPlayer.addEventListener(Event.RemotePlay, listeners.onRemotePlay);
  TrackPlayer.addEventListener(Event.RemotePause, listeners.onRemotePause);
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    listeners.onRemoteSeek(position)
  );
}

/** Call it once, and never during a call: on iOS it deactivates the shared audio session. */
export async function setUpTrackPlayer(listeners: PlayerListeners): Promise<Player> {
  // Android's service asks for this task when it starts. Our listeners outlive it, so it is empty.
  TrackPlayer.registerPlaybackService(() => () => Promise.resolve());

  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: true,
    androidAudioContentType: AndroidAudioContentType.Speech,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
  });
  await TrackPlayer.updateOptions({
    capabilities: [Capability.Play, Capability.Pause, Capability.SeekTo],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
  listen(listeners);

  return TrackPlayer;
}
