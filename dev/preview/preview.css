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
