.panel {
  position: fixed;
  inset: auto 2rem 2rem;
  z-index: 60;
  display: flex;
  flex-direction: column;
  gap: 1.6rem;
  max-width: 60rem;
  max-height: calc(100% - 4rem);
  margin-inline: auto;
  padding: 2rem;
  border: 1px solid var(--border);
  border-radius: 2rem;
  background: var(--page);
  box-shadow: 0 1rem 4rem rgb(0 0 0 / 50%);
  overflow-wrap: anywhere;
  transition: translate 0.2s ease-out;

  @starting-style {
    translate: 0 3rem;
  }
  > header {
    display: grid;
    grid-template-columns: auto 1fr auto;
    gap: 2rem;
  }
}
.texts {
  align-self: center;
}
.transcript,
.answer {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: hidden;
}
.transcript {
  -webkit-line-clamp: 2;
  margin-bottom: 0.3rem;
  font-size: 1.8rem;
  color: var(--secondary);
}
.answer {
  -webkit-line-clamp: 6;
  font-size: 3rem;
  font-weight: 600;
  letter-spacing: -0.01em;
  white-space: pre-line;

  &[data-long='true'],
  .panel:has(article) & {
    font-size: 2.2rem;
  }
  /* The card repeats the answer and needs the space. */
  .panel:has(article) & {
    -webkit-line-clamp: 2;

    @media (orientation: portrait) {
      -webkit-line-clamp: 6;
    }
  }
}
.items {
  display: grid;
  gap: 0.5rem 3rem;
  padding-left: 2rem;
  overflow-y: auto;
  scrollbar-color: var(--secondary) transparent;
  font-size: 2.2rem;
  list-style: disc;

  &:has(:nth-child(7)) {
    grid-template-columns: 1fr 1fr;
  }
  ::marker {
    color: var(--accent);
  }
  @media (orientation: landscape) {
    margin-left: 7rem;
  }
}
.close {
  display: grid;
  place-items: center;
  width: max(5rem, 44px);
  height: max(5rem, 44px);
  margin-inline: -1rem;
  color: var(--secondary);
}
.suggestions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.8rem;
  overflow-y: auto;

  button {
    min-height: 44px;
    padding: 0.7rem 1.4rem;
    border-radius: 2rem;
    font-size: 1.7rem;
    background: var(--raised);
  }
}
