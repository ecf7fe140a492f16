.masthead {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 64px;

  h1 {
    display: flex;
    align-items: center;
    gap: 8px;
    font-size: 19px;
    letter-spacing: -0.02em;
  }

  > p {
    flex: 1;
    margin-left: 8px;
    color: var(--secondary);
  }
}

.more {
  inset: 56px max(24px, 50% - 816px) auto auto;
  width: min(320px, 100% - 48px);
  max-height: calc(100dvh - 68px);
  padding: 16px;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 20px 60px #000c;
  color: inherit;

  fieldset {
    margin-bottom: 14px;
    padding-bottom: 10px;
    border-bottom: 1px solid var(--edge);
  }

  legend {
    margin-bottom: 4px;
    color: var(--secondary);
    font-size: 12px;
  }

  .field {
    min-height: 32px;
  }

  .pill {
    width: 100%;
  }
}

@media (max-width: 1000px) {
  .masthead {
    flex-wrap: wrap;
    padding: 14px 0;

    h1 {
      flex: 1;
    }

    > p {
      flex-basis: 100%;
      order: 1;
      margin: 0;
    }
  }
}

@media (max-width: 660px) {
  .masthead .segments {
    flex-basis: 100%;
    order: 2;

    label {
      flex: 1;
      text-align: center;
    }
  }
}
