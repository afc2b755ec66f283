/* Colour variables come from BRAND_COLORS. Sizes are in rem, which scales with the screen. */
:root {
  font-family: 'Inter Variable', sans-serif;
  font-size: calc(0.8vw + 0.8vh);
  line-height: 1.25;
  color: var(--text);
  background: var(--page);
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

main {
  position: fixed;
  inset: 0;
  overflow: hidden;
}

ul,
ol {
  list-style: none;
}

button {
  border: 0;
  font: inherit;
  color: inherit;
  background: none;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}
