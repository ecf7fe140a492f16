.stage {
  position: relative;
  display: grid;
  grid-area: stage;
  grid-template: minmax(0, 1fr) 66px / minmax(0, 1fr);
  background: radial-gradient(closest-side at 50% 45%, #1a2236b0, transparent);

  &.phone {
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) 72px;

    .actions {
      flex-direction: column;
      gap: 16px;

      button {
        flex: none;
      }
    }

    .system-screen {
      zoom: 1.8;
    }
  }
}

.fit {
  position: relative;

  > div {
    position: absolute;
    top: 50%;
    left: 50%;
    transform: translate(-50%, -50%) scale(var(--scale, 1));
  }
}

.actions {
  position: relative;
  display: flex;
  justify-content: center;

  button {
    display: grid;
    flex: 0 1 80px;
    justify-items: center;
    gap: 6px;
    border-radius: 12px;
    color: var(--secondary);
    font-size: 12px;
    white-space: nowrap;

    &:hover svg {
      background: var(--hover);
    }

    &:is(:active, [aria-pressed='true']) svg {
      border-color: var(--accent);
      background: var(--accent);
      color: #000;
    }
  }

  svg {
    width: 44px;
    height: 44px;
    padding: 12px;
    overflow: visible;
    border: 1px solid var(--edge);
    border-radius: 50%;
    background: var(--control);
    color: var(--text);
    transition: background 0.12s;
  }
}

.system-screen {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  padding: 0 18px;
  background: #000;
  color: var(--secondary);
  font-size: 11px;
  text-align: center;
}

.launcher {
  background: radial-gradient(circle at 50% 0, #24397a, #000 80%);
  color: var(--text);

  .pill {
    margin-top: 8px;
  }
}

.app-icon {
  width: 52px;
  height: 52px;
  padding: 10px;
  border: 1px solid var(--edge);
  border-radius: 50%;
  background: #000;
}

.prompt {
  position: absolute;
  inset: auto 0 74px;
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
  max-width: 380px;
  margin: auto;
  padding: 10px 12px 12px;
  box-shadow: 0 12px 36px #000a;

  .phone & {
    inset: 36px 72px auto 0;
  }

  h2 {
    display: flex;
    flex-basis: 100%;
    align-items: center;
    gap: 6px;

    svg {
      color: var(--accent);
    }
  }

  input {
    flex: 1;
    min-width: 0;
    padding: 0 12px;
    border: 1px solid var(--edge);
    border-radius: 16px;
    background: var(--surface);
  }
}

@media (max-width: 1160px) {
  .actions button {
    padding: 0 3px;
    font-size: 11px;
  }
}

@media (max-width: 1000px) {
  .prompt {
    bottom: 0;
    z-index: 1;
  }
}

@media (max-width: 840px) {
  .stage {
    height: 460px;
    overflow: clip;

    &.phone {
      height: 620px;
    }
  }

  .strap {
    inset-block: -48px;
  }
}
