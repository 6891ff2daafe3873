.public-layout {
  --control-height: 44px;
  max-width: 432px;
  margin: 0 auto;
  padding: 12vh 16px 48px;
}

.public-layout--wide {
  max-width: 640px;
  padding-top: 5vh;
}

.public-layout__header {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin-bottom: 24px;
  text-align: center;
  text-wrap: balance;
}

.public-layout__header h1 {
  margin-top: 10px;
}

.card.public-layout__card {
  padding: clamp(16px, 5vw, 24px);
  border-radius: 20px;
}

/* Safari on a phone zooms in on a smaller input. */
.public-layout .input {
  font-size: 1rem;
}

.public-layout__footer {
  margin-top: 20px;
  text-align: center;
  text-wrap: balance;
}
