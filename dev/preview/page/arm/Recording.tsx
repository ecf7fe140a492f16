import FileUp from 'lucide-react/icons/file-up';
import Square from 'lucide-react/icons/square';
import X from 'lucide-react/icons/x';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { readTrace } from '../../../replay/readTrace';
import type { Device } from '../../rig/Device';

type RecordingProps = { device: Device };

export function Recording({ device }: RecordingProps): ReactElement {
  const playing = useStore(device.sensors.playback, ({ name }) => name);
  const [problem, setProblem] = useState<string | null>(null);

  async function play({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (!file) return;
    // Or choosing the same file again would be no change.
    target.value = '';
    try {
      device.sensors.play(file.name, readTrace(await file.text()));
      setProblem(null);
    } catch (error) {
      setProblem(`${file.name}: ${error instanceof Error ? error.message : String(error)}`);
    }
  }

  return (
    <>
      {playing === null ? (
        <label className="pill" title="A CSV file with the columns t, gx, gy, gz, ax, ay and az">
          <FileUp size={14} />
          Play a recording
          <input type="file" accept=".csv,text/csv" onChange={play} />
        </label>
      ) : (
        <button type="button" className="pill primary" onClick={() => device.sensors.followArm()}>
          <Square size={12} />
          <span>Stop {playing}</span>
        </button>
      )}
      {problem && (
        <div className="problem">
          <p role="alert">{problem}</p>
          <button type="button" aria-label="Dismiss" onClick={() => setProblem(null)}>
            <X size={16} />
          </button>
        </div>
      )}
    </>
  );
}
