/* A phone draws no scrollbar track and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so this overrides the element
 * that react-native-safe-area-context measures.
 */
.has-status-bar body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.system-bars,
.lock-screen,
.system-backdrop {
  position: fixed;
  inset: 0;
  z-index: 100000;
}

#system-ui button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

/* White in `difference` mode is dark on a light screen and light on a dark one. */
.system-bars {
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.lock-screen ~ .system-bars {
  mix-blend-mode: normal;
}

.status-bar {
  display: flex;
  justify-content: space-between;
  height: 47px;
  padding: 0 26px 0 30px;
  font: 16px Inter-SemiBold;
}

.status-bar > span {
  display: flex;
  align-items: center;
  gap: 4px;
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.lock-screen {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 88px 12px 48px;
  background: linear-gradient(#0a1a33, #14408a 60%, #0a1a33);
  color: #fff;
}

.lock-screen time {
  font: 80px Inter-SemiBold;
  text-align: center;
}

.notification-list {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 8px;
  overflow-y: auto;
}

.notification-card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: 20px;
  background: #f5f7fa;
  color: #17202c;
  text-align: left;
}

.notification-card strong {
  display: block;
  font-family: Inter-SemiBold;
}

.notification-card .icon {
  display: flex;
  padding: 8px;
  border-radius: 10px;
  background: #1663d6;
  color: #fff;
  font-size: 22px;
}

.unlock-button {
  align-self: center;
  padding: 14px 24px;
  border-radius: 24px;
  background: #ffffff2e;
  color: #fff;
}

.system-backdrop {
  display: grid;
  place-items: center;
  background: #0006;
}

.system-alert {
  display: grid;
  width: 280px;
  overflow: hidden;
  border-radius: 16px;
  background: #f5f7fa;
  color: #17202c;
  text-align: center;
}

.system-alert p {
  margin: 20px;
  font: 17px/1.3 Inter-SemiBold;
}

.system-alert button {
  height: 46px;
  background: none;
  box-shadow: 0 -1px #d5dae2;
  color: #1663d6;
}
