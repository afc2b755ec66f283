.indicator {
  position: relative;
  display: grid;
  place-items: center;
  width: 5rem;
  height: 5rem;
  border-radius: 50%;
  color: var(--accent);
  background: var(--raised);

  svg {
    position: relative;
    width: 50%;
    height: 50%;
  }
  &[data-phase='listening'] {
    color: var(--onAccent);
    background: var(--accent);
  }
  &[data-phase='thinking']::after {
    content: '';
    position: absolute;
    inset: 0;
    border: 0.25rem solid transparent;
    border-top-color: var(--accent);
    border-radius: 50%;
    animation: spin 0.9s linear infinite;
  }
}
.levelRing {
  position: absolute;
  inset: 0;
  border-radius: 50%;
  background: var(--accent);
  opacity: 0.25;
  transition: scale 0.1s;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
