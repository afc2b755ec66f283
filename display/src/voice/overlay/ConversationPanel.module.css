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
  overflow: hidden;
}
.transcript {
  max-height: 2lh;
  margin-bottom: 0.3rem;
  font-size: 1.8rem;
  color: var(--secondary);

  &::first-letter {
    text-transform: uppercase;
  }
}
.answer {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 11;
  font-size: 3rem;
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.01em;
  white-space: pre-line;

  &[data-long='true'] {
    font-size: 2.2rem;
    font-weight: 500;
    line-height: 1.3;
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
