.pane {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 10px;
  background: var(--paper);
  box-shadow: 0 6px 18px #0005;
  color: var(--ink);

  > header {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    height: 28px;
    padding: 0 12px;
    color: var(--faint-ink);
    white-space: nowrap;

    output {
      overflow: hidden;
      text-overflow: ellipsis;
    }
  }

  h3 {
    color: var(--ink);
  }
}

.tone-0 {
  background: #c9d8ff;
}

.tone-1 {
  background: #ffd9a8;
}

.tone-2 {
  background: #f9c8d4;
}

.files {
  .close {
    width: 28px;
    height: 28px;
    margin-right: -10px;
    padding: 6px;
  }

  ul {
    display: flex;
    justify-content: space-evenly;
    padding: 32px 0 40px;
    background: var(--paper-shade);
  }

  li {
    display: grid;
    justify-items: center;
    gap: 6px;
  }
}
