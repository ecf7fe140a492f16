import Volume2 from 'lucide-react/icons/volume-2';
import VolumeX from 'lucide-react/icons/volume-x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Desktop } from '../desktop/desktop';
import { TRACKS } from '../desktop/samples';
import { Pane } from './Pane';
import './Player.css';

type PlayerProps = { desktop: Desktop };

export function Player({ desktop }: PlayerProps): ReactElement {
  const track = useStore(desktop.state, (state) => state.track);
  const playing = useStore(desktop.state, (state) => state.playing);
  const volume = useStore(desktop.state, (state) => state.volume);
  const muted = useStore(desktop.state, (state) => state.muted);
  const Speaker = muted ? VolumeX : Volume2;
  return (
    <Pane title="Music" className="player" detail={<output aria-label="Playback">{playing ? 'Playing' : 'Paused'}</output>}>
      <div className="now-playing">
        <div className={`cover tone-${(track + 1) % 3}`} data-playing={playing}>
          <i />
          <i />
          <i />
          <i />
        </div>
        <output aria-label="Track">{TRACKS[track]}</output>
        <div className="volume">
          <Speaker size={14} />
          <span>
            <i style={{ width: `${muted ? 0 : volume}%` }} />
          </span>
          <output aria-label="Volume">{muted ? 'Muted' : `${volume}%`}</output>
        </div>
      </div>
    </Pane>
  );
}
