/* The colour variables are common/theme's palettes, set by pageRoutes.ts. */

* {
  box-sizing: border-box;
  margin: 0;
}

:root {
  color-scheme: light dark;
  --gutter: max(16px, 50vw - 480px);
}

body {
  background: var(--page);
  color: var(--text);
  font:
    18px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 24px;
  padding: 12px var(--gutter);
  background: var(--header);
  color: var(--onHeader);
}

header a {
  padding: 16px 0;
  color: inherit;
}

h1 {
  font-size: 28px;
}

h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 24px;
  font-weight: 600;
}

svg {
  width: 28px;
  fill: none;
  stroke: var(--accent);
  stroke-linecap: round;
  stroke-linejoin: round;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
  align-items: start;
  gap: 24px;
  padding: 24px var(--gutter);
}

p {
  color: var(--supportingText);
}

strong {
  display: block;
  color: var(--text);
}

[role='alert'] {
  color: var(--red);
  font-weight: 600;
}

[role='status'] {
  color: var(--green);
  font-weight: 600;
}

.banner {
  grid-column: 1 / -1;
}

.column {
  display: grid;
  gap: 24px;
}

.card,
.display,
.pair,
form {
  display: grid;
  gap: 16px;
}

.card {
  padding: 24px;
  border-radius: 16px;
  background: var(--panel);
}

.display {
  padding: 24px;
  border-radius: 12px;
  background: var(--header);
  color: var(--onHeader);
  text-align: center;
}

.display p,
.display label {
  color: inherit;
  font-weight: 400;
}

output {
  font-size: 24px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.state {
  font-size: 32px;
  font-weight: 700;
}

.pair {
  grid-template-columns: 1fr 1fr;
  align-items: start;
}

.row {
  display: grid;
  grid-template-columns: 1fr max-content;
  align-items: center;
  gap: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--separator);
}

label {
  display: grid;
  gap: 4px;
  font-size: 16px;
  font-weight: 700;
}

input,
select,
textarea,
button {
  width: 100%;
  min-height: 60px;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--page);
  color: var(--text);
  font:
    20px system-ui,
    sans-serif;
}

textarea {
  resize: vertical;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 60px;
  font: inherit;
}

.choice input {
  width: 24px;
  min-height: 24px;
  accent-color: var(--accent);
}

button {
  border: 0;
  background: var(--accent);
  color: var(--onFill);
  font-size: 18px;
  font-weight: 600;
  cursor: pointer;
}

button.green {
  background: var(--green);
}

button.red {
  background: var(--red);
}

button:active,
button:disabled {
  opacity: 0.7;
}
