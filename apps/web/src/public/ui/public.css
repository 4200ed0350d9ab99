/* Element defaults, and the classes that every public page uses. */

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    0.9375rem / 1.4 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

@media (width < 360px) {
  body {
    font-size: 0.875rem;
  }
}

#root {
  display: grid;
  grid-template-rows: auto 1fr auto;
  min-height: 100dvh;
}

h1,
.numeral {
  font-family: 'Barlow Condensed', sans-serif;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.05;
}

h1 {
  font-size: clamp(2rem, 6vw, 3rem);
  text-wrap: balance;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

svg {
  flex: none;
}

a,
button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button:enabled,
select {
  cursor: pointer;
}

a:active,
button:enabled:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid currentColor;
  outline-offset: -2px;
}

.container {
  width: min(100% - 32px, 960px);
  margin-inline: auto;
}

.page {
  padding-block: 16px 40px;
}

.stack {
  display: grid;
  align-content: start;
  gap: 12px;
}

.stack > h2 {
  padding: 8px 2px 0;
}

.columns {
  display: grid;
  align-items: start;
  gap: 12px 24px;
}

@media (width >= 760px) {
  .columns {
    grid-template-columns: 3fr 2fr;
  }
}

.card {
  overflow: hidden;
  border-radius: 16px;
  background: var(--color-surface);
}

.card:not(.padded) > * + * {
  border-top: 1px solid var(--color-border);
}

.padded {
  padding: 20px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 10px 16px;
}

.grow {
  flex: 1;
}

.muted {
  color: var(--color-text-muted);
}

.link {
  color: var(--color-primary);
  font-weight: 600;
}

p > .link {
  text-decoration: underline;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button {
  display: inline-flex;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 6px 16px;
  border-radius: 14px;
  background: var(--color-primary-subtle);
  color: var(--color-primary);
  font-weight: 600;
  text-align: center;
}

.button.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.button:focus-visible {
  outline-color: var(--color-text);
  outline-offset: 2px;
}

@media (hover: hover) {
  .card:not(.padded) > a:hover,
  .card > li > a:hover {
    background: var(--color-surface-muted);
  }

  .button:hover {
    filter: brightness(0.95);
  }
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
