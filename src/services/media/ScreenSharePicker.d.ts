import type { VideoSource } from '@farline/common/calls/media';
import type { ComponentType } from 'react';

export const ScreenSharePicker: ComponentType;

/** Resolves once a screen capture really gives pictures. */
export function waitForScreen(screen: VideoSource): Promise<void>;
