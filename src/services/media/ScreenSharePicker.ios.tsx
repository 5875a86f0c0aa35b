import type { VideoSource } from '@farline/common/calls/media';
import pTimeout from 'p-timeout';
import { useEffect, useRef } from 'react';
import { findNodeHandle, NativeModules, StyleSheet, View } from 'react-native';
import { RTCView, ScreenCapturePickerView } from 'react-native-webrtc';
import { create } from 'zustand';

import { streamUrlOf } from './trackStreams';

const PICKER_PATIENCE_MS = 60_000;

interface Request {
  screen: VideoSource;
  onPicture: () => void;
}

interface PickerManager {
  show(viewTag: number | null): void;
}

const useRequest = create<{ request: Request | null }>(() => ({ request: null }));

/** iOS gives a track even if no broadcast ever starts, so only a picture proves that one has. */
export async function waitForScreen(screen: VideoSource): Promise<void> {
  const picture = new Promise<void>((onPicture) => {
    useRequest.setState({ request: { screen, onPicture } });
  });

  try {
    await pTimeout(picture, { milliseconds: PICKER_PATIENCE_MS });
  } finally {
    if (useRequest.getState().request?.screen === screen) useRequest.setState({ request: null });
  }
}

function FirstPicture({ screen, onPicture }: Request) {
  const streamURL = streamUrlOf(screen);

  return <RTCView streamURL={streamURL} style={styles.speck} onDimensionsChange={onPicture} />;
}

export function ScreenSharePicker() {
  const { request } = useRequest();
  const picker = useRef(null);

  useEffect(() => {
    const manager = NativeModules.ScreenCapturePickerViewManager as PickerManager;

    if (request) manager.show(findNodeHandle(picker.current));
  }, [request]);

  return (
    <View style={styles.speck} pointerEvents="none" aria-hidden>
      <ScreenCapturePickerView ref={picker} />
      {request && <FirstPicture {...request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  speck: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
