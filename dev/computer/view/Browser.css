.browser {
  grid-area: browser;
}

.search {
  display: flex;
  gap: 8px;
  margin: 0 10px 8px;
  padding: 6px 10px;
  border-radius: 15px;
  background: var(--paper-shade);

  svg {
    flex: none;
    margin-top: 2px;
  }

  textarea {
    flex: 1;
    min-width: 0;
    max-height: 126px;
    field-sizing: content;
    outline: none;
    font-size: 13px;
    line-height: 18px;
    cursor: default;
    resize: none;

    &::placeholder {
      color: var(--faint-ink);
    }
  }
}

.viewport {
  position: relative;
  flex: 1;
  overflow: hidden;
  border-top: 1px solid var(--paper-shade);
  mask: linear-gradient(to top, transparent, #000 14px);

  > * {
    position: absolute;
    transition: 0.12s ease-out;
  }

  dl {
    display: grid;
    gap: 14px;
    min-height: 200%;
    padding: 12px 20px 16px 14px;
  }

  dt {
    color: var(--link);
    font-size: 13px;
    font-weight: 600;
  }

  dd {
    color: var(--faint-ink);
  }

  [role='scrollbar'] {
    right: 0;
    width: 13px;
    height: 30%;
    border: 4px solid var(--paper);
    border-radius: 7px;
    background: #a9aebb;
  }
}
