import {screen} from '@testing-library/react-native';

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectLabels(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
}
