.logo {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 27%;
  background: var(--primary);
  color: var(--onPrimary);
}
