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
  min-height: 4.6rem;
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

.upNext {
  display: flex;
  flex: 1 1 30rem;
  justify-content: flex-end;
  gap: 0.7rem;
  min-width: 0;
}
.card {
  flex: 0 1 21rem;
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
  font-size: 1.45rem;
  color: var(--secondary);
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
  .upNext {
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
