import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneScrubber } from './PhoneScrubber';

const props = {
  label: 'Position',
  totalSeconds: 20,
  color: 'blue',
  trackColor: 'grey',
  onSeek: jest.fn(),
};

const control = () => screen.getByRole('adjustable', { name: 'Position' });
const slider = () => screen.UNSAFE_getByType('RNCSlider');
const touch = (event, value) => fireEvent(slider(), event, { nativeEvent: { value } });

test('speaks its position as a time', () => {
  render(<PhoneScrubber {...props} seconds={5} />);

  expect(control()).toHaveAccessibilityValue({ text: '0:05 / 0:20' });
});

test('seeks to where the thumb is released', () => {
  render(<PhoneScrubber {...props} seconds={5} />);

  touch('RNCSliderSlidingComplete', 12);

  expect(props.onSeek).toHaveBeenCalledWith(12);
});

test('playback does not move a thumb that is being held', () => {
  render(<PhoneScrubber {...props} seconds={5} />);
  touch('RNCSliderSlidingStart', 5);

  screen.rerender(<PhoneScrubber {...props} seconds={6} />);

  expect(slider()).toHaveProp('value', 5);
});

test.each([
  ['increment', 5, 10],
  ['increment', 18, 20],
  ['decrement', 3, 0],
])("a screen reader's %s moves from %i to %i seconds", (actionName, from, to) => {
  render(<PhoneScrubber {...props} seconds={from} />);

  fireEvent(control(), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(props.onSeek).toHaveBeenLastCalledWith(to);
});
