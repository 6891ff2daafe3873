/* main.tsx defines the color variables from the app's tokens. */
@import './controls.css';

.workbench {
  display: flex;
  height: 100%;
  padding-left: 28px;
  background: light-dark(#e4e8ef, #0a0d11);
  color: var(--text);
  color-scheme: light dark;
  font-size: 13px;
}

.phone-stage {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
}

.phone-stage iframe {
  flex: none;
  border: solid #20262f;
  background: #20262f;
  border-radius: 52px;
  /* Keeps the status bar's blend mode inside the rounded corners. */
  isolation: isolate;
  box-shadow: 0 12px 32px #0a1a3340;
}

.panel {
  flex: 1;
  padding: 20px 28px;
  overflow-y: auto;
}

.panel > header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}

.panel > header .icon {
  display: flex;
  padding: 9px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 24px;
}

.panel :is(h1, h2, p, ul, fieldset) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel h1 {
  font: 20px Inter-Bold;
}

.panel header p,
.hint {
  color: var(--textSecondary);
  line-height: 1.4;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 12px;
  max-width: 1040px;
}

.columns > div,
.card,
.card fieldset {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
}

.card {
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 3px #0a1a331a;
}

.card fieldset {
  gap: 8px;
}

.card h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 15px Inter-SemiBold;
}

.card h2 .icon {
  display: flex;
  color: var(--primary);
  font-size: 19px;
}

.card h2 small {
  margin-left: auto;
  color: var(--textSecondary);
  font-family: Inter-Regular;
  font-size: 12px;
}

.panel .error {
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--dangerTint);
  color: var(--danger);
  overflow-wrap: anywhere;
}

.items,
.emails {
  max-height: 192px;
  overflow-y: auto;
}

.items li,
.emails details {
  padding: 7px 0;
  border-top: 1px solid var(--border);
  color: var(--textSecondary);
}

.items li {
  display: flex;
  align-items: center;
  gap: 4px;
}

.items span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel strong {
  display: block;
  color: var(--text);
  font-family: Inter-SemiBold;
}

.emails summary {
  display: block;
  cursor: pointer;
}

.panel .emails p {
  margin-top: 8px;
  color: var(--text);
  line-height: 1.45;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
