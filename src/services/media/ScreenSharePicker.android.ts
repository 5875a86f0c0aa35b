// Android asks the user inside getDisplayMedia, which resolves only once they agree.

export const ScreenSharePicker = () => null;

export const waitForScreen = () => Promise.resolve();
