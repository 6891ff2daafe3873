/* The delay keeps the logo from flashing on a fast connection. */
.session-loading {
  display: grid;
  place-content: center;
  min-height: 100vh;
  animation: session-loading-enter 200ms 300ms backwards;
}

@keyframes session-loading-enter {
  from {
    opacity: 0;
  }
}
