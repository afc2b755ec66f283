.surface {
  overflow: hidden;
  border-left: 0.22rem solid var(--event-edge);
  border-radius: var(--radius, 0.4rem);
  color: var(--event-text);
  background: var(--event-fill);
}
.surface[data-past='true'] {
  border-color: color-mix(in srgb, var(--event-edge) 55%, var(--page));
  color: color-mix(in srgb, var(--event-text) 76%, var(--page));
  background: color-mix(in srgb, var(--event-fill) 50%, var(--page));
}

.block {
  position: absolute;
  margin: 0.06rem 0.08rem;
  container-type: size;
}
/* Whole lines only: what does not fit wraps out of view instead of being cut in half. */
.blockContent {
  max-height: calc(max(1lh, round(down, 100cqh, 1lh)) + 0.05rem);
  margin: clamp(0rem, (100cqh - 2lh) / 4, 0.2rem) 0.1rem 0 0.35rem;
  overflow: hidden;
  font-size: 0.92rem;
  line-height: 1.2rem;
}
.blockContent time {
  margin-right: 0.35em;
  white-space: nowrap;
}
.blockTitle {
  overflow-x: clip;
  font-size: 1.1rem;
  font-weight: 620;
  letter-spacing: -0.02em;
  text-overflow: ellipsis;
}
.blockPlace {
  display: none;
  overflow-x: clip;
  text-overflow: ellipsis;
  white-space: nowrap;
}
@container (width < 5.6rem) {
  .blockContent {
    margin-left: 0.2rem;
    font-size: 0.8rem;
  }
  .blockTitle {
    font-size: 0.92rem;
    text-overflow: clip;
  }
}
@container (height < 2.45rem) {
  .blockContent {
    height: 1lh;
    margin-top: calc((100cqh - 1lh) / 2);
    line-height: 1.4rem;
  }
  .blockTitle {
    display: inline-block;
    max-width: 100%;
    margin-right: 0.4rem;
    vertical-align: top;
    white-space: nowrap;
  }
}
@container (width > 6.5rem) and (height > 3.7rem) {
  .blockContent .blockPlace {
    display: block;
  }
}
@container (width < 3.4rem) {
  .blockContent time {
    display: none;
  }
}

.bar,
.holiday {
  height: 1lh;
  margin: 0 0.08rem;
  padding-left: 0.35rem;
  font-size: 1rem;
  line-height: 1.65rem;
}
.holiday {
  align-content: center;
  height: auto;
  padding: 0.25rem 0.45rem;
  overflow: hidden;
  border-radius: 0.4rem;
  font-size: 0.92rem;
  font-weight: 550;
  line-height: 1.15rem;
  box-shadow: inset 0 0 0 1px var(--secondary);
}
.barTitle {
  display: inline-block;
  max-width: calc(100% - 0.2rem);
  margin-right: 0.4rem;
  overflow: hidden;
  font-weight: 620;
  letter-spacing: -0.02em;
  text-overflow: ellipsis;
  vertical-align: top;
  white-space: nowrap;
}
.hiddenCount {
  place-self: center;
  color: var(--secondary);
}

.members {
  display: inline-block;
  vertical-align: top;
}
.forecast,
.initials {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  vertical-align: top;
}
.forecast {
  gap: 0.15em;
  margin-right: 0.35em;
  font-weight: 550;
  color: var(--text);
}
.initials {
  --size: 1.45em;
  min-width: var(--size);
  height: var(--size);
  margin: calc((1lh - var(--size)) / 2) 0.12rem 0 0;
  padding: 0 0.2em;
  border-radius: var(--size);
  font-size: 0.76em;
  font-weight: 750;
  color: var(--event-fill);
  background: var(--event-text);
}
[data-past='true'] .initials {
  color: var(--page);
  background: color-mix(in srgb, var(--event-text) 70%, var(--page));
}
