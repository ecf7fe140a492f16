.bluetooth-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  padding: 5px 12px;
  background: #0007;

  h2,
  output,
  .nearby {
    display: flex;
    align-items: center;
    gap: 7px;
    white-space: nowrap;
  }

  .nearby {
    flex: 1;
    gap: 12px;
    min-height: 28px;
  }

  output {
    color: #c3cae0;

    &::before {
      content: '';
      width: 7px;
      height: 7px;
      border-radius: 50%;
      background: #fff5;
    }

    &[data-connected='true']::before {
      background: var(--good);
    }
  }

  .pill {
    height: 26px;
    padding: 0 18px;
  }

  .primary {
    animation: beckon 1.2s ease-out 3;
  }
}

@keyframes beckon {
  from {
    box-shadow: 0 0 0 0 var(--accent);
  }

  to {
    box-shadow: 0 0 0 12px transparent;
  }
}

@media (max-width: 1000px) {
  .bluetooth-bar {
    h2 {
      flex: 1;
    }

    .nearby {
      flex-basis: 100%;
      order: 1;
    }
  }
}
