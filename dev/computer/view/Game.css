.game {
  grid-area: game;
}

/* Bushes and flowers repeat at sizes with no common factor, so the pattern doesn't show. */
.meadow {
  display: grid;
  flex: 1;
  place-content: center;
  min-height: 0;
  background-color: #bfe6c4;
  background-image:
    radial-gradient(circle at 40px 22px, #4d9e6a 12px, transparent 13px),
    radial-gradient(circle at 88px 58px, #6dba84 8px, transparent 9px),
    radial-gradient(circle at 14px 46px, #fff 2px, transparent 3px),
    radial-gradient(circle at 22px 9px, #93d0a1 1.5px, transparent 2.5px);
  background-size:
    211px 127px,
    139px 101px,
    59px 67px,
    31px 23px;

  svg {
    width: 64px;
  }
}
