.page {
  height: 100%;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.5rem;
  padding: 2rem;
  text-align: center;
}
.page h1 {
  font-size: 2.6rem;
  letter-spacing: -0.02em;
}
.page > p {
  max-width: 38rem;
  font-size: 1.5rem;
  color: var(--secondary);
  text-wrap: balance;
}
.mark {
  width: 4.5rem;
  fill: var(--accent);
}
