.week {
  display: grid;
  grid-template-rows: auto auto minmax(0, 1fr);
}
.headings,
.strip,
.days {
  display: grid;
  grid-column: 2 / -1;
  grid-template-columns: subgrid;
}

.headings h2 {
  margin: 0 0.1rem;
  padding: 0.3rem 0;
  border-radius: 0.7rem;
  font-size: 1.35rem;
  font-weight: 450;
  text-align: center;
  white-space: nowrap;
}
.headings [data-past='true'] {
  color: var(--secondary);
}
.headings [aria-current='date'] {
  font-weight: 650;
  color: var(--onAccent);
  background: var(--accent);
}
.headings strong {
  font-weight: 700;
}
.strip {
  row-gap: 0.15rem;
  padding: 0.3rem 0;
}

.hours,
.hours li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
}
.hours {
  grid-auto-rows: minmax(0, 1fr);
  grid-row: 3;
  font-size: 0.9rem;
  color: var(--secondary);
}
.hours time {
  padding-right: 0.5rem;
  text-align: right;
  white-space: nowrap;
  translate: 0 -0.5lh;
}
.hours li::after {
  content: '';
  grid-column: 2 / -1;
  border-top: 1px solid var(--card);
}

.days {
  grid-row: 3;
}
.day {
  position: relative;
  border-left: 1px solid var(--border);
}
.day[aria-current='date'] {
  background: color-mix(in srgb, var(--accent) 6%, transparent);
}
.nowLine {
  position: absolute;
  z-index: 1;
  inset-inline: 0.1rem;
  height: 0.12rem;
  background: var(--accent);
}
.nowLine::before {
  content: '';
  position: absolute;
  top: -0.3rem;
  left: -0.4rem;
  width: 0.75rem;
  height: 0.75rem;
  border-radius: 50%;
  background: inherit;
}

.empty {
  z-index: 1;
  grid-area: 3 / 2 / 4 / -1;
  place-self: center;
  max-width: 28rem;
  padding: 1.2rem 2rem;
  border-radius: 1rem;
  font-size: 1.45rem;
  text-align: center;
  color: var(--secondary);
  background: var(--card);
}
