import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

const PRESSABLE_ROLE = /^(button|tab|radio|checkbox|switch)$/;

/** Waits for an enabled control with this label or text and presses it. Of several, it takes the last, which is frontmost. */
export async function press(name: string | RegExp) {
  const controls = await screen.findAllByRole(PRESSABLE_ROLE, {
    name,
    disabled: false,
  });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function typeText(label: string | RegExp, text: string) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.changeText(input, text));
}

/** Sends the event of Android's picker dialog. */
export async function selectOption(label: string, optionLabel: string) {
  const picker = (await screen.findAllByLabelText(label)).at(-1);
  const position = picker.props.items.findIndex(
    item => item.label === optionLabel,
  );
  if (position < 0) {
    throw new Error(`picker "${label}" has no option "${optionLabel}"`);
  }
  await act(async () => fireEvent(picker, 'select', {nativeEvent: {position}}));
}

export async function pickDate(label: string, isoDate: string) {
  await press(label);
  await typeText('Date picker', isoDate);
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
