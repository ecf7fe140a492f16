import { useRef, type PointerEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePainter } from '../../../computer/view/usePainter';
import { DEGREES_PER_DRAGGED_PIXEL, type Aim, type Arm } from '../../rig/Arm';
import type { Device } from '../../rig/Device';

type ArmPadProps = { arm: Arm; device: Device | null };
type InvitationProps = { device: Device };

/** Seen from above and behind: it turns about the elbow, and rises as it lifts. */
function paintArm(drawing: SVGSVGElement, { right, up }: Aim): void {
  drawing.style.transform = `translate(${right}px, ${-0.7 * up}px) rotate(${0.6 * right}deg)`;
}

function Invitation({ device }: InvitationProps): ReactElement {
  const sensing = useStore(device.status, (status) => status.sensing);
  return <p data-sensing={sensing}>{sensing ? 'Drag to swing it' : 'The sensors are off'}</p>;
}

export function ArmPad({ arm, device }: ArmPadProps): ReactElement {
  const drawing = usePainter(arm.aim, paintArm);
  const roll = useStore(arm.dials, (dials) => (dials.roll * Math.PI) / 180);
  const last = useRef({ x: 0, y: 0 });

  function follow({ type, currentTarget, pointerId, clientX: x, clientY: y }: PointerEvent): void {
    if (type === 'pointerdown') currentTarget.setPointerCapture(pointerId);
    else if (currentTarget.hasPointerCapture(pointerId)) {
      arm.swing({
        right: (x - last.current.x) * DEGREES_PER_DRAGGED_PIXEL,
        up: (last.current.y - y) * DEGREES_PER_DRAGGED_PIXEL,
      });
    }
    last.current = { x, y };
  }

  return (
    <div
      className="arm-pad"
      role="application"
      aria-label="Swing the arm"
      tabIndex={0}
      onPointerDown={follow}
      onPointerMove={follow}
    >
      <svg ref={drawing} viewBox="-40 0 80 220" aria-hidden>
        <path className="beam" d="M-8 12V-160" />
        <path
          className="skin"
          d="M-24 260-15 104c0-6-3-10-7-15l-9-15c-3-6 4-10 8-5l9 9V26a6 6 0 0 1 12 0v30c2-6 10-5 10 2 3-5 10-3 9 4 4-3 8 0 8 5v13c0 11-8 14-8 24l9 156z"
        />
        <path className="crease" d="M-2 56v10M8 58v9M17 62v7" />
        <rect className="band" x={-18} y={108} width={38} height={13} rx={3} />
        <ellipse className="face" cx={1 + 20 * Math.sin(roll)} cy={114.5} rx={2.5 + 10 * Math.cos(roll)} ry={12.5} />
      </svg>
      <h2>Your arm</h2>
      {device && <Invitation device={device} />}
      <p className="keys">
        or
        {['W', 'A', 'S', 'D'].map((key) => (
          <kbd key={key}>{key}</kbd>
        ))}
      </p>
    </div>
  );
}
