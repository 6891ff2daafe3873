/* The color variables come from the shared tokens; see theme.ts. */
:root {
  --radius-control: 8px;
  --radius-card: 12px;
  --control-height: 36px;
  --control-border: color-mix(in srgb, var(--textSecondary) 45%, var(--border));
  --hover: color-mix(in srgb, var(--text) 4%, transparent);
  --shadow-card: 0 1px 2px rgb(16 24 40 / 5%);
  --shadow-overlay: 0 16px 40px rgb(8 12 20 / 22%), 0 2px 6px rgb(8 12 20 / 8%);
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    400 0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd,
ol,
ul {
  margin: 0;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

h2,
h3 {
  font-size: 0.9375rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}

hr {
  width: 100%;
  margin: 4px 0;
  border: 0;
  border-top: 1px solid var(--border);
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
  font-weight: 500;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
}

kbd {
  min-width: 20px;
  padding: 0 5px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: 5px;
  font:
    500 0.6875rem/18px Inter,
    sans-serif;
  text-align: center;
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

@media (pointer: coarse) {
  :root {
    --control-height: 44px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
