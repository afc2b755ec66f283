.dimmer,
.sleep {
  position: fixed;
  inset: 0;
  z-index: 100;
  background: black;
}
.dimmer {
  pointer-events: none;
  transition: opacity 0.5s;
}
.sleep,
.sleep:active {
  width: 100%;
  opacity: 1;
  cursor: none;
}
.offline,
.notice {
  position: fixed;
  z-index: 50;
  display: flex;
  align-items: center;
  gap: 0.5rem;
  border-radius: 2rem;
  background: var(--raised);
}
.offline {
  bottom: 0.6rem;
  right: 0.6rem;
  padding: 0.3rem 0.8rem;
  font-size: 0.8rem;
  color: var(--secondary);
}
.notice {
  top: 2rem;
  left: 50%;
  width: max-content;
  max-width: 90%;
  padding: 0.9rem 1.8rem;
  font-size: 1.6rem;
  font-weight: 600;
  translate: -50%;
}
