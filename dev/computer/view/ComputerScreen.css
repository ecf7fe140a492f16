/* The computer has light windows, so that it reads as another machine and not as part of the app. */
.computer {
  --paper: #fbfbfd;
  --paper-shade: #eceef4;
  --ink: #15171c;
  --faint-ink: #565b68;
  --link: #2450c8;

  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  overflow: hidden;
  border: 6px solid var(--control);
  border-radius: 18px;
  background:
    radial-gradient(90% 120% at 0 100%, #3558b8, transparent 70%),
    radial-gradient(70% 90% at 100% 0, #24397a, transparent 70%), #141c38;
  box-shadow: 0 0 0 1px var(--edge);
  font-size: 12px;
}

.desktop {
  position: relative;
  display: grid;
  grid-template:
    'slides slides browser' minmax(0, 1fr)
    'folder game player' clamp(104px, 28%, 150px)
    / 84px minmax(0, 1fr) minmax(0, 1fr);
  gap: 12px;
  padding: 12px;
  overflow: hidden;
  cursor: default;
  user-select: none;
}

.pointer,
.context-menu,
.folder-window {
  position: absolute;
  top: 50%;
  left: 50%;
}

.pointer {
  width: 18px;
  will-change: translate;

  svg {
    position: relative;
    display: block;
    overflow: visible;
    fill: #000;
    stroke: #fff;
    stroke-width: 1.6;
    stroke-linejoin: round;
    filter: drop-shadow(0 1px 2px #0008);
  }

  &::before {
    content: '';
    position: absolute;
    top: -18px;
    left: -18px;
    width: 36px;
    height: 36px;
    border: 2px solid #fff;
    border-radius: 50%;
    background: #2450c880;
    opacity: 0;
    scale: 1.4;
    transition: 0.35s ease-out;
  }

  &[data-pressed='true']::before {
    opacity: 1;
    scale: 0.8;
    transition: none;
  }
}

.folder {
  display: grid;
  place-self: center;
  justify-items: center;
  gap: 6px;
  padding: 10px 8px 6px;
  border-radius: 10px;
  color: #fff;
  text-shadow: 0 1px 3px #000;

  svg {
    width: 48px;
  }

  &:not([data-state='shut']) {
    background: #0e1530b0;
    box-shadow: 0 0 0 1px #fff6;
  }
}

.folder-window {
  width: min(340px, 90%);
  translate: -50% -50%;
}

.context-menu {
  width: 160px;
  padding: 5px;
  border-radius: 10px;
  background: var(--paper);
  color: var(--ink);

  li {
    padding: 7px 10px;
    border-radius: 6px;
  }

  .hovered {
    background: var(--link);
    color: #fff;
  }
}

.context-menu,
.folder-window .pane {
  box-shadow:
    0 0 0 1px #0002,
    0 14px 40px #0009;
}

.status-bar {
  display: grid;
  grid-template-columns: minmax(0, 190px) 1fr auto;
  align-items: center;
  height: 30px;
  padding: 0 6px 0 12px;
  background: #0007;
  color: #c3cae0;
  white-space: nowrap;

  span,
  output,
  button {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  output:empty::before {
    content: '–';
    opacity: 0.5;
  }

  button {
    height: 24px;
    padding: 0 8px;
    border-radius: 12px;

    &:hover {
      background: #fff2;
    }

    &::before {
      content: '';
      width: 6px;
      height: 6px;
      border-radius: 50%;
      background: #fff4;
    }

    &[aria-pressed='true']::before {
      background: var(--good);
    }
  }
}

@media (max-width: 600px) {
  .status-bar {
    grid-template: 28px 28px / minmax(0, 1fr) auto;
    height: auto;

    > :first-child {
      grid-column: span 2;
    }
  }

  .desktop {
    grid-template:
      'slides slides' 170px
      'browser browser' 170px
      'player player' 104px
      'folder game' 104px
      / 84px minmax(0, 1fr);
  }
}
