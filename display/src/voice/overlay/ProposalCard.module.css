.card {
  display: flex;
  flex-direction: column;
  gap: 1.4rem;
  min-height: 0;
  padding: 1.6rem 1.8rem;
  border-left: 0.5rem solid var(--accent);
  border-radius: 1rem;
  background: var(--card);

  h2 {
    font-size: 1.7rem;
    font-weight: 600;
    color: var(--secondary);
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 1rem;

    p {
      display: grid;
      flex: 100 0 auto;
      font-size: 1.7rem;
      color: var(--secondary);
    }
  }
}
.content {
  overflow-y: auto;
  scrollbar-color: var(--secondary) transparent;
}
.title {
  font-size: 3.2rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}
.details {
  display: flex;
  flex-wrap: wrap;
  column-gap: 2.4rem;
  font-size: 2rem;

  li {
    display: flex;
    gap: 0.7rem;
    margin-top: 0.7rem;
  }
  svg {
    flex: none;
    height: 1lh;
  }
}
.warning {
  width: 100%;
  color: var(--accent);
}
.buttons {
  display: flex;
  flex: 1;
  gap: 1rem;
  white-space: nowrap;
}
.cancel,
.confirm {
  flex: 1;
  min-height: 44px;
  padding: 1rem 2.4rem;
  border-radius: 1rem;
  font-size: 2rem;
  font-weight: 600;
  background: var(--raised);

  &:disabled {
    opacity: 0.5;
  }
}
.confirm {
  color: var(--onAccent);
  background: var(--accent);
}
