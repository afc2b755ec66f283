.badge {
  position: fixed;
  top: 1rem;
  right: 1rem;
  z-index: 50;
  display: flex;
  align-items: center;
  gap: 0.5em;
  max-width: calc(100% - 2rem);
  padding: 0.45em 1em 0.45em 0.75em;
  border-radius: 2rem;
  font-size: 1.3rem;
  font-weight: 500;
  background: color-mix(in srgb, var(--page) 80%, transparent);

  svg {
    flex: none;
  }
  &[data-status='ready'] {
    font-size: 1rem;

    svg {
      color: var(--accent);
    }
  }
}
