import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { eventually } from '../eventually';
import { webRtc } from '../native/webRtc';

const CONTROLS = /^(button|tab|switch|radio)$/;

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Every text that the user can see. */
export const texts = () =>
  screen.UNSAFE_queryAllByType('Text').flatMap((text) => {
    return isHiddenFromAccessibility(text) ? [] : textOf(text);
  });

/** For `toBecome`, such as `expect(texts).toBecome(showing('Busy'))`. */
export const showing = (...wanted) =>
  expect.arrayContaining(wanted.map((one) => (one.test ? expect.stringMatching(one) : one)));

export const control = (name) => screen.queryAllByRole(CONTROLS, { name }).at(-1);

const waitFor = (what, look) =>
  eventually(what, look).catch((error) => {
    throw new Error(`${error.message} The screen says: ${texts().join(' | ')}`);
  });

export const find = (text) => waitFor(text, () => screen.queryAllByText(text)[0]);

/** Waits for each control to be there and enabled. A sheet's control wins over one beneath it. */
export async function press(...names) {
  for (const name of names) {
    const enabled = () => screen.queryAllByRole(CONTROLS, { name, disabled: false }).at(-1);

    fireEvent.press(await waitFor(name, enabled));
  }
}

export async function type(label, text) {
  fireEvent.changeText(await waitFor(label, () => screen.queryAllByLabelText(label).at(-1)), text);
}

export const videoViews = () => screen.UNSAFE_queryAllByType('RTCVideoView');

export const remotePictures = () =>
  videoViews().flatMap(({ props }) => webRtc.remotePictureAt(props.streamURL) ?? []);
