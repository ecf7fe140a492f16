:root {
  --surface: #0e0f12;
  --card: #141519;
  --control: #1b1c20;
  --hover: #272930;
  --edge: #2b2d34;
  --text: #eceef1;
  --secondary: #9a9ca3;
  --accent: #5c8aff;
  --accent-wash: #1a2236;
  --good: #4ade80;
  --bad: #f87171;
  --bad-wash: #401617;

  body {
    background: var(--surface);
    color: var(--text);
    font:
      13px/1.35 Inter,
      system-ui,
      sans-serif;
    -webkit-font-smoothing: antialiased;
  }
}

/* In a layer, so that every other rule outranks it. */
@layer reset {
  *,
  ::before,
  ::after {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0;
  }

  h1,
  h2,
  h3,
  h4,
  b,
  legend {
    font-size: inherit;
    font-weight: 600;
  }

  ul {
    list-style: none;
  }

  button,
  input,
  select,
  textarea,
  kbd {
    background: none;
    color: inherit;
    font: inherit;
  }

  button,
  select,
  label,
  input[type] {
    cursor: pointer;
  }

  svg {
    flex: none;
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
