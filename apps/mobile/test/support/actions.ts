import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { RefreshControl } from 'react-native';

type Name = string | RegExp;

const CONTROL_ROLES = /^(button|radio|checkbox|switch|tab)$/;
const KEY_NAMES = { ',': 'Coma decimal', '+': 'Sumar', '-': 'Restar', '*': 'Multiplicar' };

/** Waits for each control in turn, by its accessible name or by role and name, and presses it. */
export async function pressControls(...targets: (Name | [role: string, name: Name])[]) {
  for (const target of targets) {
    const [role, name] = Array.isArray(target) ? target : [CONTROL_ROLES, target];
    const control = await screen.findByRole(role, { name, disabled: false });
    await act(async () => void fireEvent.press(control));
  }
}

export function pressKeys(keys: string) {
  return pressControls(...[...keys].map((key) => KEY_NAMES[key] ?? key));
}

export async function confirmDialog(name: string) {
  const button = within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await act(async () => fireEvent(field, 'blur'));
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

export async function expectText(text: Name) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function expectLabel(label: Name) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export function expectClipboard(text: string) {
  return waitFor(async () => expect(await getStringAsync()).toBe(text));
}

/** Jest computes no layout, so the map gets its size from this event. */
export async function layOutMap() {
  fireEvent(await screen.findByTestId('map-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}
