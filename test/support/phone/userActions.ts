import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

const PRESSABLE_ROLE = /^(button|tab|radio|checkbox|switch)$/;

/** Waits for an enabled control with this label or text and presses it. Of several, it takes the last, which is frontmost. */
export async function press(name: string | RegExp) {
  const control = await waitFor(() => {
    const match = screen.getAllByRole(PRESSABLE_ROLE, {name}).at(-1);
    expect(match).toBeEnabled();
    return match;
  });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string | RegExp, text: string) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectOption(label: string, optionLabel: string) {
  const picker = (await screen.findAllByLabelText(label)).at(-1);
  const option = picker.props.items.find(item => item.label === optionLabel);
  if (!option) {
    throw new Error(`picker "${label}" has no option "${optionLabel}"`);
  }
  await act(async () => fireEvent(picker, 'valueChange', option.value));
}

export async function pickDate(label: string, isoDate: string) {
  await press(label);
  await typeText('Date picker', isoDate);
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
