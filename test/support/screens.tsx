import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { App } from '../../App';
import { toDate } from '../../src/domain/day';
import { useApp } from '../../src/stores/appCore';
import type { TestApp } from './testApp';
import { createTestServices, TODAY } from './testServices';

// The mediator's hands. Each waits for its control to appear, uses it, and lets the app answer.

/** Starts the whole app on a phone, and returns the running app. */
export async function launch(services = createTestServices()): Promise<TestApp> {
  let running;
  function Probe() {
    running = useApp();
    return null;
  }
  render(
    <App services={services}>
      <Probe />
    </App>,
  );
  await settle();
  return running;
}

export async function relaunch({ services }: TestApp): Promise<TestApp> {
  screen.unmount();
  await settle();
  return launch(services);
}

/** Lets queries, writes and the renders that follow them finish. */
export async function settle() {
  for (let round = 0; round < 4; round += 1) await wait(1);
}

/** Lets timers run for so long. The phone's date moves only through `services.clock`. */
export async function wait(milliseconds: number) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(milliseconds);
    await nextTurn();
  });
}

/** Does something to the running app from outside its screens. */
export async function meanwhile(work: () => unknown) {
  await act(async () => void (await work()));
  await settle();
}

export async function tap(name: string | RegExp) {
  fireEvent.press(await screen.findByRole(/^(button|tab|radio|checkbox|combobox|link)$/, { name }));
  await settle();
}

export async function toggle(name: string, value: boolean) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
  await settle();
}

/** Types and stays in the field. */
export async function typeInto(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  await settle();
}

/** Types and leaves the field. */
export async function fill(label: string, text: string) {
  await typeInto(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await settle();
}

export async function select(label: string, optionLabel: string) {
  await tap(label);
  const wheel = screen.UNSAFE_getAllByType(Picker).at(-1);
  const option = wheel.props.children.find(({ props }) => props.label === optionLabel);
  fireEvent(wheel, 'valueChange', option.props.value);
  await tap('Tamam');
}

export async function pickDay(label: string | RegExp, day: string, time?: string) {
  await tap(label);
  fireEvent(screen.getByTestId('datePicker'), 'change', toDate(day, time));
  await settle();
}

export function pickTime(label: string | RegExp, time: string) {
  return pickDay(label, TODAY, time);
}
