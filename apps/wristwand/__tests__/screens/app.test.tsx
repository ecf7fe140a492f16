import { act, fireEvent, screen } from '@testing-library/react-native';

import { anythingHeld, LAPTOP, totalMovement } from '../session/rig';
import { renderApp } from './renderApp';

function swingRight({ platform, clock }) {
  for (let sample = 0; sample < 500; sample += 1) {
    clock.advance(10);
    platform.motion.feed({ t: clock.now() / 1000, gx: 0, gy: 0, gz: -0.4, ax: 0, ay: 0, az: 9.81 });
  }
  return totalMovement(platform.hid.reports).x;
}

test('a stream of samples moves the pointer and renders nothing', async () => {
  const app = await renderApp();
  app.onRender.mockClear();
  await act(async () => expect(swingRight(app)).toBeGreaterThan(4900));
  expect(app.onRender).not.toHaveBeenCalled();

  await act(async () => app.session.controls.toggleHold());
  expect(app.onRender).toHaveBeenCalled();
});

test('the pointer outlives the screens, as when Android destroys the activity', async () => {
  const app = await renderApp();
  app.view.unmount();
  expect(swingRight(app)).toBeGreaterThan(4900);
});

test('a rendering error releases all input, stops the pointer and offers a restart', async () => {
  const { session, platform } = await renderApp();
  const reactsReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => session.controls.toggleHold());
  await act(async () => session.stores.control.setState({ mode: 'one that has no screen' }));
  reactsReport.mockRestore();
  expect([anythingHeld(platform.hid.reports), platform.motion.rate]).toEqual([false, null]);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }), { nativeEvent: {} });
  expect(await screen.findByText('Make discoverable')).toBeOnTheScreen();
});

test('where no browser opens the source link, About shows its address', async () => {
  const { session, platform } = await renderApp();
  platform.about.sourceUrl = 'https://example.org/wristwand';
  await act(async () => session.controls.leave());
  for (const name of ['Settings', 'About & source code', 'Source code']) {
    fireEvent.press(await screen.findByRole('button', { name }), { nativeEvent: {} });
  }
  expect(await screen.findByText(/example\.org\/wristwand/)).toBeOnTheScreen();
});

test('a refusal is displayed when it also removed the bond', async () => {
  const { platform, clock } = await renderApp();
  platform.hid.emit('refused', { address: LAPTOP });
  await platform.hid.forget(LAPTOP);
  await act(async () => clock.advance(0));
  expect(await screen.findByText('Host refused. Remove pairing on the host and pair again.')).toBeOnTheScreen();
});
