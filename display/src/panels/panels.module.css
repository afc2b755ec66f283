/* Short panels take only their own height, and long ones share the rest equally. */
.panels {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-rows: minmax(6.3rem, max-content);
  gap: 0.7rem;
  min-width: 0;
  min-height: 0;
  height: 100%;
  overflow: auto;
  scrollbar-width: none;
}
@media (orientation: portrait) {
  .panels {
    grid-template: minmax(0, 1fr) / none;
    grid-auto-columns: minmax(14rem, 1fr);
    grid-auto-flow: column;
  }
}

.panel {
  display: flex;
  flex-direction: column;
  min-height: 0;
  border-radius: 1rem;
  background: var(--card);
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
  padding: 0.8rem 1rem 0.3rem;
  color: var(--secondary);
}
.header h2 {
  font-size: 1.25rem;
  color: var(--text);
}
.body {
  padding: 0 1rem 0.7rem;
  overflow-y: auto;
  scrollbar-width: none;
  mask-image: linear-gradient(to top, transparent, black 1rem);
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
