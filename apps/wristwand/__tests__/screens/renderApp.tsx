import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';

import { startConnectedSession } from '../session/rig';

const METRICS = { frame: { x: 0, y: 0, width: 192, height: 192 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

/** Renders the app, connected and in Air Mouse. */
export async function renderApp() {
  const rig = await startConnectedSession();
  const onRender = jest.fn();
  const view = render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Profiler id="app" onRender={onRender}>
        <App session={rig.session} />
      </Profiler>
    </SafeAreaProvider>,
  );
  await screen.findByRole('button', { name: 'Left' }, { timeout: 30_000 });
  return { ...rig, onRender, view };
}
