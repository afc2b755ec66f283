.choices {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 1.5rem;
  margin-top: 1rem;
}
.choice {
  width: 19rem;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.8rem;
  padding: 4rem 1.8rem 2.4rem;
  border: 1px solid var(--border);
  border-radius: 9.5rem 9.5rem 1rem 1rem;
  font-size: 1.2rem;
  color: var(--secondary);
  background: var(--card);
}
.choice:hover,
.choice:focus-visible {
  border-color: var(--accent);
}
.choice svg {
  width: 4rem;
  height: 4rem;
  color: var(--accent);
  stroke-width: 1.5;
}
.choice strong {
  font-size: 1.8rem;
  color: var(--text);
}
.code {
  min-width: 36rem;
  min-height: 9rem;
  display: grid;
  place-items: center;
  padding: 0 2rem;
  border-radius: 1.5rem;
  font-size: 5.2rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  white-space: nowrap;
  color: var(--accent);
  background: var(--card);
}
.link {
  padding: 1rem;
  font-size: 1.2rem;
  color: var(--secondary);
  text-decoration: underline;
}
