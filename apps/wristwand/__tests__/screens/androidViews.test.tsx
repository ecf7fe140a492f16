import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { LAPTOP } from '../session/rig';
import { renderApp } from './renderApp';

// These cover behaviour of Android's views that the browser tests cannot reproduce.

/** Fabric removes a view that has only layout styles, and its live region with it, unless `collapsable` is false. */
function expectUncollapsedAlert() {
  const alert = screen.root.find((node) => node.type === 'View' && node.props.role === 'alert');
  expect(alert.props.collapsable).toBe(false);
}

test('the reconnection banner keeps its live region', async () => {
  const { platform, clock } = await renderApp();
  platform.hid.dropLink();
  await act(async () => clock.advance(0));
  expectUncollapsedAlert();
});

test('an announced note keeps its live region', async () => {
  const { session } = await renderApp();
  await act(async () => session.controls.setMode('keyboard'));
  await act(async () => session.controls.composer.setText('é'));
  expectUncollapsedAlert();
});

test('opening the mode menu dismisses the keyboard', async () => {
  const { session } = await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await act(async () => session.controls.showPanel('modeMenu'));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('Rename saves the submitted text when no change event has been rendered', async () => {
  const { session } = await renderApp();
  await act(async () => session.controls.leave());
  fireEvent(await screen.findByRole('button', { name: /Laptop/ }), 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: 'Rename' }), { nativeEvent: {} });
  fireEvent(await screen.findByLabelText('Name'), 'submitEditing', { nativeEvent: { text: 'Desk' } });
  expect(session.hosts.recordOf(LAPTOP).customName).toBe('Desk');
});
