import { useCallback, type ReactElement } from 'react';

import type { Computer } from '../Computer';
import { MENU_COMMANDS, type Point } from '../desktop/desktop';
import { usePainter } from './usePainter';

type ContextMenuProps = { computer: Computer; at: Point };

/** The menu opens towards the middle of the desktop, so it always fits. */
function offset(pixels: number): string {
  return pixels > 0 ? `calc(${pixels}px - 100%)` : `${pixels}px`;
}

export function ContextMenu({ computer, at }: ContextMenuProps): ReactElement {
  const paintHover = useCallback(
    (menu: HTMLUListElement) => {
      const { target } = computer.mouse;
      for (const item of menu.children) item.classList.toggle('hovered', item.textContent === target);
    },
    [computer],
  );
  const menu = usePainter(computer.desktop.positions, paintHover);
  return (
    <ul
      ref={menu}
      className="context-menu"
      role="menu"
      aria-label="Context menu"
      style={{ translate: `${offset(at.x)} ${offset(at.y)}` }}
    >
      {Object.keys(MENU_COMMANDS).map((label) => (
        <li key={label} role="menuitem" data-target={label}>
          {label}
        </li>
      ))}
    </ul>
  );
}
