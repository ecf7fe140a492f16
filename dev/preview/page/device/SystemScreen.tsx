import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../../rig/Device';
import { MARK_URL } from '../mark';

type SystemScreenProps = { device: Device };

/** What covers the app while it isn't shown: a dark screen, or the launcher with the ongoing notification. */
export function SystemScreen({ device }: SystemScreenProps): ReactElement | null {
  const { presence, notice } = useStore(device.status);
  const { lifecycle } = device.platform;
  const show = (): void => lifecycle.become('shown');

  if (presence === 'shown') return null;
  if (presence === 'screenOff') {
    return (
      <button type="button" className="system-screen away" onClick={show}>
        Tap to wake
      </button>
    );
  }
  return (
    <div className="system-screen away launcher">
      <button type="button" className="app-icon" aria-label="Open Wristwand" onClick={show}>
        <img src={MARK_URL} alt="" />
      </button>
      {notice ? (
        <section aria-label="Ongoing notification">
          <h3>{notice.title}</h3>
          <p>{notice.text}</p>
          <button type="button" className="pill" onClick={() => lifecycle.tapDisconnect()}>
            {notice.actionLabel}
          </button>
        </section>
      ) : (
        'Wristwand'
      )}
    </div>
  );
}
