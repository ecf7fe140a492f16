.player {
  grid-area: player;
}

.now-playing {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr;
  align-content: center;
  align-items: center;
  column-gap: 14px;
  padding: 0 12px 10px;

  > output {
    align-self: end;
    font-size: 14px;
    font-weight: 600;
  }
}

.cover {
  display: flex;
  grid-row: span 2;
  align-items: center;
  justify-content: center;
  gap: 4px;
  width: 60px;
  height: 60px;
  border-radius: 8px;

  i {
    width: 4px;
    height: 28px;
    border-radius: 2px;
    background: var(--ink);
    scale: 1 0.25;
  }

  i:nth-child(even) {
    scale: 1 0.55;
  }

  &[data-playing='true'] i {
    animation: beat 0.45s ease-in-out infinite alternate;

    &:nth-child(3n + 1) {
      animation-duration: 0.7s;
    }
  }
}

@keyframes beat {
  to {
    scale: 1 1;
  }
}

.volume {
  display: grid;
  grid-template-columns: auto 1fr 38px;
  align-items: center;
  gap: 8px;
  color: var(--faint-ink);

  span {
    border-radius: 2px;
    background: #d9dce6;
  }

  i {
    display: block;
    height: 4px;
    border-radius: 2px;
    background: var(--link);
    transition: width 0.12s;
  }
}
