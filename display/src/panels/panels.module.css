.panels {
  height: 100%;
  overflow: auto;
  scroll-behavior: smooth;
  scrollbar-width: none;
}
.panel {
  padding: 0.6rem 1rem;
  border-radius: 1rem;
  background: var(--card);
}
@media (orientation: landscape) {
  .panels {
    mask-image: linear-gradient(to top, transparent, black 1.4rem);
  }
  .panel {
    margin-bottom: 0.7rem;
  }
}
/* Three panels a page. A long one scrolls under its own header. */
@media (orientation: portrait) {
  .panels {
    --gap: 0.7rem;
    display: grid;
    grid: 100% / auto-flow minmax(calc((100% - 2 * var(--gap)) / 3), 1fr);
    gap: var(--gap);
    scroll-snap-type: x mandatory;
  }
  .panel {
    padding-top: 0;
    overflow-y: auto;
    scroll-behavior: smooth;
    scroll-snap-align: start;
    scrollbar-width: none;
  }
  .panel .header {
    position: sticky;
    top: 0;
    padding-top: 0.6rem;
    background: inherit;
  }
}

.header,
.member {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 0.6rem;
  white-space: nowrap;
}
.header h2,
.member h3 {
  overflow: hidden;
  text-overflow: ellipsis;
}
.header {
  padding: 0.2rem 0;
  color: var(--secondary);
}
.header h2 {
  font-size: 1.25rem;
  color: var(--text);
}
.member {
  padding-top: 0.4rem;
  font-size: 0.9rem;
  color: var(--accent);
}
.member h3 {
  font-size: 1.1rem;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.7rem;
  width: 100%;
  min-height: max(2.3rem, 44px);
  padding: 0.2rem 0;
  font-size: 1.2rem;
  text-align: start;
}
.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.4rem;
  height: 1.4rem;
  border: 0.12rem solid var(--secondary);
  border-radius: 50%;
}
.label {
  overflow-wrap: anywhere;
}
.row[aria-checked='true'] .checkbox {
  border-color: var(--accent);
  color: var(--onAccent);
  background: var(--accent);
}
.row[aria-checked='true'] .label {
  color: var(--secondary);
  text-decoration: line-through;
}
.more {
  padding: 0.5rem 0;
  color: var(--secondary);
}
