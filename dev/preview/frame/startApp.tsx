import type { ComponentType } from 'react';

import { App } from '@/App';
import { createSession, type Session } from '@/session/createSession';
import type { Mode } from '@/stores/control';

import { whenReady } from '../../../test/standIns/connectedSession';
import { COMPUTER_ADDRESS } from '../rig/sampleHosts';
import './frame.css';

async function connectIn(mode: Mode, session: Session): Promise<void> {
  await whenReady(session);
  if (session.stores.bluetooth.getState().gate !== 'open') return;
  session.hosts.update(COMPUTER_ADDRESS, { lastMode: mode });
  session.link.connect(COMPUTER_ADDRESS);
}

/** Starts the app on the page's stand-ins, and returns its root component. */
export function startApp(): ComponentType {
  const { session, mode } = window.parent.preview.boot(createSession);
  if (mode) void connectIn(mode, session);
  return () => <App session={session} />;
}
