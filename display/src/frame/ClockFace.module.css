.face {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 2.2rem;
  text-align: center;
}
.arch {
  display: grid;
  place-content: center;
  gap: 1vmin;
  width: 74vmin;
  height: 72vmin;
  padding-top: 12vmin;
  border-bottom: 0.6vmin solid var(--accent);
  border-radius: 37vmin 37vmin 0 0;
  background:
    radial-gradient(
      120% 75% at 50% 105%,
      color-mix(in srgb, var(--accent) 34%, transparent),
      transparent
    ),
    var(--card);
  box-shadow: inset 0 3vmin 7vmin rgb(0 0 0 / 35%);
}
.time {
  font-size: 18vmin;
  font-weight: 250;
  line-height: 1;
  letter-spacing: -0.03em;
  white-space: nowrap;
}
.time small {
  font-size: 0.24em;
  font-weight: 500;
  letter-spacing: 0.04em;
  color: var(--accent);
}
.date {
  font-size: 4.4vmin;
}
.hint {
  max-width: 74vmin;
  font-size: 1.4rem;
  color: var(--secondary);
  text-wrap: balance;
  overflow-wrap: anywhere;
}

@media (orientation: portrait) {
  .arch {
    height: min(96vmin, 70vh);
  }
}
