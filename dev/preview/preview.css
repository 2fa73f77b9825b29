html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Yoga does not shrink a view by default. */
svg {
  flex-shrink: 0;
}

/* A phone keeps each SVG view as a bitmap. A browser would repaint every stroke under the pen. */
[data-testid='page-layer'] {
  will-change: opacity;
}
