.photo {
  animation: crossFade 1.2s ease-in-out;
}
.caption {
  position: absolute;
  inset: auto 0 0;
  padding: 6rem 3rem 2.4rem;
  font-size: 2.2rem;
  font-weight: 600;
  overflow-wrap: anywhere;
  color: white;
  background: linear-gradient(transparent, rgb(0 0 0 / 45%) 5.5rem, rgb(0 0 0 / 65%));
}

@keyframes crossFade {
  from {
    opacity: 0;
  }
}
