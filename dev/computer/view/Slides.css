.slides {
  grid-area: slides;
  container-type: inline-size;
}

.slide {
  position: relative;
  display: grid;
  flex: 1;
  align-content: end;
  gap: 6px;
  padding: 5.5cqw;
  overflow: hidden;
  transition: background 0.25s;

  h4 {
    max-width: 52cqw;
    text-wrap: balance;
    font-size: 7.6cqw;
    letter-spacing: -0.03em;
    line-height: 1.05;
  }

  p {
    font-size: max(12px, 3.1cqw);
  }

  svg {
    position: absolute;
    top: -38cqw;
    right: -38cqw;
    width: 76cqw;
    fill: none;
    stroke: #15171c38;
    stroke-width: 0.7;
  }

  g {
    fill: var(--ink);
    stroke: var(--ink);
    transition: rotate 0.25s;
  }
}
