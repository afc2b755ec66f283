.screen {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) auto;
  height: 100%;
  padding: 1.1rem 1.2rem;
}
.header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  gap: 0.8rem 1.3rem;
  margin-bottom: 0.9rem;
}
.clock {
  font-size: 3.8rem;
  font-weight: 650;
  line-height: 1;
  letter-spacing: -0.035em;
}
.date {
  font-size: 1.45rem;
  font-weight: 450;
  line-height: 1.15;
  color: var(--secondary);
}
.date strong {
  display: block;
  font-weight: 650;
  color: var(--accent);
}

.paging {
  display: flex;
  gap: 0.4rem;
  color: var(--secondary);
}
.header button {
  display: grid;
  place-items: center;
  min-width: max(2.7rem, 44px);
  height: max(2.7rem, 44px);
  border-radius: 2rem;
  font-size: 1.45rem;
  background: var(--card);
}
.summary button {
  padding: 0 1.4rem;
  font-weight: 600;
  color: var(--accent);
}

.summary {
  display: flex;
  flex: 1 1 22rem;
  align-items: center;
  justify-content: flex-end;
  gap: 0.7rem;
  min-width: 0;
  height: 4.7rem;
  font-size: 1.45rem;
}
.card {
  flex: 0 1 21rem;
  min-width: 0;
  padding: 0.55rem 0.9rem;
  white-space: nowrap;
  --radius: 0.7rem;
}
.cardDetails {
  height: 1lh;
  overflow: hidden;
  font-size: 1.15rem;
  line-height: 1.45rem;
  white-space: normal;
}
.cardDetails time {
  margin-right: 0.5em;
}
.cardTitle {
  overflow: hidden;
  font-size: 1.7rem;
  font-weight: 650;
  letter-spacing: -0.02em;
  text-overflow: ellipsis;
  color: var(--text);
}
.cardTitle small {
  font-size: 1.15rem;
  font-weight: 400;
  letter-spacing: 0;
}
.nothingLeft {
  color: var(--secondary);
}

.attribution {
  position: absolute;
  right: 1.2rem;
  bottom: 0.1rem;
  display: none;
  font-size: 0.7rem;
  color: var(--secondary);
}
.screen:has([data-forecast]) .attribution {
  display: block;
}

.panels:not(:empty) {
  width: 15rem;
  min-height: 0;
  margin-left: 1rem;
}

@media (orientation: portrait) {
  .screen {
    grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  }
  .paging {
    margin-left: auto;
  }
  .summary {
    flex-basis: 100%;
    justify-content: flex-start;
  }
  .card {
    flex-grow: 1;
  }
  .panels:not(:empty) {
    width: auto;
    height: 16rem;
    margin: 1rem 0 0;
  }
}
