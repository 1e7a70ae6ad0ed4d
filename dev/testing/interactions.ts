import { act, fireEvent, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';

type Role = Parameters<typeof screen.getByRole>[0];

async function flushPendingWork(): Promise<void> {
  await act(() => setImmediate());
}

/** Presses the last control with this name, which is a dialog's when one is open. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await flushPendingWork();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}
