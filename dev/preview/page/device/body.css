/* Lengths here are in the device's dp: the whole body is scaled with its display. */
.body {
  position: relative;
  padding: 6px;
  border-radius: var(--corner);
  background: conic-gradient(
    from 20deg,
    #5a5e69,
    #23252b 14%,
    #41444d 30%,
    #1c1d22 48%,
    #393c44 66%,
    #24262c 78%,
    #6d717d 92%,
    #5a5e69
  );
  box-shadow:
    inset 0 0 0 1px #ffffff24,
    0 14px 36px #000b;
}

.glass {
  position: relative;
  box-sizing: content-box;
  border: var(--bezel) solid #08090b;
  border-radius: var(--glass-corner);
  background: #000;
  box-shadow: 0 0 0 1px #000;

  > * {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: var(--display-corner);
    box-shadow: 0 0 0 0.75px #1d1f24;
  }

  &:has(.away) iframe {
    visibility: hidden;
  }
}

.stage.round {
  --corner: 50%;
  --glass-corner: 50%;
  --display-corner: 50%;
  --bezel: 12px;
  --stem-tilt: 34deg;
  --stem-top: 22%;
  --stem-side: 8.5%;
}

.stage.square {
  --corner: 36px;
  --glass-corner: 30px;
  --display-corner: 10px;
  --bezel: 16px;
  --stem-tilt: 0deg;
  --stem-top: 24%;
  --stem-side: 0%;
}

.stage.phone {
  --corner: 46px;
  --glass-corner: 40px;
  --display-corner: 30px;
  --bezel: 10px;
}

.strap {
  position: absolute;
  inset: -86px 24%;
  background: linear-gradient(90deg, #232e52, #2c3a68 30%, #202a4b);
  box-shadow: inset 0 0 0 1px #ffffff14;
  mask: linear-gradient(transparent, #000 16%, #000 84%, transparent);
  pointer-events: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0 8px;
    border-inline: 1px dashed #6f86c480;
  }
}

.crown {
  position: absolute;
  top: 50%;
  left: calc(100% - 3px);
  display: grid;
  width: 32px;
  height: 48px;
  translate: 0 -50%;

  &::before {
    content: '';
    position: absolute;
    inset: 4px 15px 4px 0;
    border-radius: 2px 6px 6px 2px;
    background:
      linear-gradient(#000a, transparent 35%, transparent 55%, #000c),
      repeating-linear-gradient(#8a8e9a 0 1.5px, #3a3d45 1.5px 3px);
    pointer-events: none;
  }

  button {
    display: grid;
    place-items: center end;
    padding-right: 2px;
    color: var(--secondary);

    &:hover {
      color: var(--text);
    }

    &:active {
      color: var(--accent);
    }
  }
}

/* Each key starts at the body's edge and is turned about that point to face outwards. */
.stem {
  position: absolute;
  left: calc(100% - var(--stem-side));
  width: 22px;
  height: 36px;
  transform-origin: 0 50%;
  translate: 0 -50%;

  &::before {
    content: '';
    position: absolute;
    inset: 3px 14px 3px -4px;
    border-radius: 4px;
    background: linear-gradient(#2b2d34, #767a86 40%, #2b2d34);
    transition: translate 0.08s;
  }

  &:active::before {
    translate: -3px;
  }
}

:is(.stem, .crown):hover::before {
  filter: brightness(1.4);
}

.stem1 {
  top: calc(100% - var(--stem-top));
  rotate: var(--stem-tilt);
}

.stem2 {
  top: var(--stem-top);
  rotate: calc(-1 * var(--stem-tilt));
}

.stem3 {
  top: 50%;
  left: 0;
  rotate: 180deg;
}
