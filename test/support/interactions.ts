import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the enabled control named `name`; with several, the last, such as one in a sheet. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync.press(controls.at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function toggleSwitch(label) {
  const control = await screen.findByRole('switch', { name: label });
  await fireEventAsync(control, 'valueChange', !control.props.value);
}

/** Calls a handler of the visible map, such as `press` or `longPress`, with `value`. */
export async function fireMapEvent(eventName, value) {
  await fireEventAsync(await screen.findByTestId('map'), eventName, value);
}

/** Returns the source `sourceId` of the visible map. */
export function getMapSource(sourceId) {
  return screen.getByTestId('map').props.sources.find(source => source.id === sourceId);
}
