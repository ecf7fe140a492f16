.page {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  max-width: 1680px;
  height: clamp(670px, 100dvh, 1080px);
  margin: auto;
  padding: 0 24px 20px;

  main {
    display: grid;
    grid-template:
      'stage guide' auto
      'stage computer' minmax(0, 1fr)
      'stage dock' auto
      / minmax(0, 1fr) minmax(0, 1.95fr);
    gap: 12px 24px;
  }

  .computer {
    grid-area: computer;
  }
}

.guide {
  display: flex;
  grid-area: guide;
  align-items: center;
  gap: 10px;
  min-height: 40px;
  padding: 7px 16px 7px 8px;
  border-radius: 20px;
  background: var(--accent-wash);
  font-size: 14px;

  b {
    padding: 4px 10px;
    border-radius: 12px;
    background: var(--accent);
    color: #000;
    font-size: 12px;
    white-space: nowrap;
  }

  svg {
    margin-left: 8px;
    color: var(--accent);
  }
}

.dock {
  display: grid;
  grid-area: dock;
  grid-template: clamp(148px, 21dvh, 190px) / minmax(0, 2.2fr) minmax(0, 1fr);
  gap: 12px;
}

.reports {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 13px 0 0 14px;
  overflow: hidden;

  small {
    margin-left: 4px;
    font-weight: 400;
  }

  small,
  p {
    padding-right: 14px;
    color: var(--secondary);
    font-size: 12px;
  }

  pre {
    flex: 1;
    overflow: auto;
    color: var(--secondary);
    contain: strict;
    font:
      11px/17px ui-monospace,
      Menlo,
      Consolas,
      monospace;
    scrollbar-color: var(--edge) transparent;
    scrollbar-width: thin;

    &::first-line {
      color: var(--text);
    }
  }

  pre:empty,
  pre:not(:empty) + p {
    display: none;
  }
}

@media (max-width: 1000px) {
  .page {
    height: auto;

    main {
      grid-template:
        'guide guide' auto
        'stage computer' 460px
        'dock dock' auto
        / 300px minmax(0, 1fr);
      column-gap: 12px;
    }
  }
}

@media (max-width: 840px) {
  .page {
    padding-inline: 12px;

    main {
      grid-template: 'guide' 'stage' 'computer' minmax(420px, auto) 'dock' / minmax(0, 1fr);
    }
  }

  .guide {
    position: sticky;
    top: 8px;
    z-index: 1;
  }
}

@media (max-width: 600px) {
  .dock {
    grid-template: auto 140px / minmax(0, 1fr);
  }
}
