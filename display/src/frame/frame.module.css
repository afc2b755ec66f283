.slide,
.stage,
.picture {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.slide {
  animation: fadeIn 0.6s ease-out;
}
.stage {
  overflow: hidden;
  background: black;
}
.picture {
  object-fit: contain;
}
/* Blurred while small and then enlarged, which costs a fraction of a full-screen blur. */
.blurredFill {
  position: absolute;
  inset: 45%;
  width: 10%;
  height: 10%;
  object-fit: cover;
  filter: blur(0.25rem) brightness(0.6);
  scale: 13;
}
/* At the top, clear of a photo's caption. */
.badge {
  position: absolute;
  top: 2rem;
  left: 2rem;
  display: flex;
  align-items: center;
  gap: 0.7rem;
  padding: 0.9rem 1.8rem;
  border-radius: 2rem;
  font-size: 1.6rem;
  font-weight: 600;
  background: var(--raised);
}

@keyframes fadeIn {
  from {
    opacity: 0;
  }
}
