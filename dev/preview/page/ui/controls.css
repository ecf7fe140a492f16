.card {
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--card);
}

.pill {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 32px;
  padding: 0 14px;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--control);
  color: var(--text);
  white-space: nowrap;
  transition: background 0.12s;

  span {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  &:hover {
    background: var(--hover);
  }

  &:active {
    opacity: 0.75;
  }

  &.primary {
    border: 0;
    background: var(--accent);
    color: #000;
    font-weight: 600;

    &:hover {
      filter: brightness(1.15);
    }
  }
}

.segments {
  display: flex;
  padding: 2px;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--control);

  label {
    position: relative;
    padding: 0 12px;
    border-radius: 13px;
    color: var(--secondary);
    line-height: 26px;

    &:hover {
      color: var(--text);
    }

    &:has(:checked) {
      background: var(--text);
      color: #000;
    }
  }
}

/* The native control lies unseen over its label. */
.pill,
.segments label {
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    font-size: 0;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
  white-space: nowrap;

  select {
    height: 26px;
    padding: 0 6px;
    border: 1px solid var(--edge);
    border-radius: 8px;
    background: var(--control);
    color: var(--text);
  }
}

.switch {
  width: 30px;
  height: 18px;
  border-radius: 9px;
  appearance: none;
  background: radial-gradient(circle, var(--text) 6px, transparent 6.5px) 0 / 18px no-repeat #4a4d57;
  transition: background 0.15s;

  &:checked {
    background-color: var(--accent);
    background-position: 100%;
  }
}

.dial {
  display: grid;
  grid-template-columns: 58px minmax(0, 1fr) 30px;
  align-items: center;
  gap: 6px;

  input {
    height: 24px;
    appearance: none;
    background: linear-gradient(#4a4d57 0 0) center / 100% 2px no-repeat;

    &::-webkit-slider-thumb {
      width: 14px;
      height: 14px;
      border-radius: 50%;
      appearance: none;
      background: var(--text);
    }
  }

  span {
    color: var(--text);
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
}

kbd {
  min-width: 20px;
  padding: 0 5px;
  border-radius: 5px;
  background: #ffffff1c;
  color: var(--text);
  font-size: 11px;
  line-height: 20px;
  text-align: center;
}
