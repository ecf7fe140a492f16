.arm {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) 220px;
  overflow: hidden;
}

.arm-pad {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 2px;
  min-height: 146px;
  padding: 13px 14px;
  overflow: hidden;
  border-radius: 15px 0 0 15px;
  outline-offset: -2px;
  background:
    radial-gradient(circle, #ffffff14 1px, transparent 1.5px) center / 16px 16px,
    radial-gradient(70% 130% at 58% 100%, #223057, #12151f);
  cursor: grab;
  touch-action: none;
  user-select: none;

  &:active {
    cursor: grabbing;
  }

  h2,
  p {
    position: relative;
  }

  p {
    color: var(--secondary);
    font-size: 12px;
  }

  .keys {
    display: flex;
    align-items: center;
    gap: 3px;
    margin-top: auto;

    :first-child {
      margin-left: 3px;
    }
  }

  svg {
    position: absolute;
    bottom: -80px;
    left: max(58% - 40px, 112px);
    width: 80px;
    overflow: visible;
    fill: none;
    stroke-width: 1.5;
    stroke-linecap: round;
    stroke-linejoin: round;
    opacity: 0.5;
    transform-origin: 50% 90%;
    transition: opacity 0.2s;
  }

  &:has([data-sensing='true']) {
    svg {
      opacity: 1;
    }

    .beam {
      stroke: var(--accent);
    }
  }

  .beam {
    stroke-width: 2;
    stroke-dasharray: 0 6;
  }

  .skin {
    fill: #2a3558;
  }

  .skin,
  .crease {
    stroke: #b7c6f0;
  }

  .band {
    fill: #0b0d13;
  }

  .face {
    fill: #000;
    stroke: var(--accent);
    stroke-width: 2.5;
  }
}

.arm-dials {
  display: grid;
  grid-template: 24px 24px 28px 30px / minmax(0, 1fr);
  align-content: space-between;
  gap: 4px;
  padding: 10px 14px 12px;
  color: var(--secondary);
  font-size: 12px;

  .pill {
    height: 30px;
  }
}

.problem {
  position: absolute;
  inset: 8px 8px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 4px 4px 12px;
  border-radius: 10px;
  background: var(--bad-wash);
  color: var(--text);
  overflow-wrap: anywhere;

  button {
    display: flex;
    padding: 8px;
    color: var(--bad);
  }
}

@media (max-width: 600px) {
  .arm {
    grid-template-columns: minmax(0, 1fr);
  }

  .arm-pad {
    border-radius: 15px 15px 0 0;
  }
}
