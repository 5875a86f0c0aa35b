/* The colours are variables, which the build writes from the shared theme. */

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1.125rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.28;
}

h2 {
  font-size: 1.5rem;
}

button,
input {
  color: inherit;
  font: inherit;
}

button {
  background: none;
  border: 0;
  cursor: pointer;
  padding: 0;
}

button:active,
.button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 3px solid var(--focus, var(--accent));
  outline-offset: 2px;
}

.icon {
  fill: none;
  flex: none;
  height: 28px;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  width: 28px;
}

.brand {
  align-items: center;
  background: var(--header);
  color: var(--onHeader);
  display: flex;
  font-size: 1.5rem;
  font-weight: 600;
  gap: 12px;
  padding: 12px 24px;
}

.sheet,
.sheet form {
  display: grid;
  gap: 16px;
}

.sheet {
  margin: auto;
  max-width: 528px;
  padding: 24px;
}

.emblem {
  background: var(--tint);
  border-radius: 50%;
  color: var(--accent);
  display: grid;
  height: 120px;
  margin: 8vh auto 0;
  place-items: center;
  width: 120px;
}

.emblem .icon {
  height: 56px;
  width: 56px;
}

.sheet:has(.emblem) {
  text-align: center;
}

.supporting {
  color: var(--supportingText);
}

.error {
  color: var(--red);
  font-weight: 600;
}

.error:empty {
  display: none;
}

.note {
  background: var(--panel);
  border-radius: 12px;
  padding: 16px;
}

label {
  display: grid;
  font-size: 1rem;
  font-weight: 700;
  gap: 4px;
}

input {
  background: none;
  border: 2px solid var(--outline);
  border-radius: 12px;
  font-size: 1.25rem;
  font-weight: 400;
  min-height: 60px;
  padding: 0 16px;
  width: 100%;
}

.button {
  align-items: center;
  background: var(--accent);
  border-radius: 12px;
  color: var(--onFill);
  display: flex;
  font-weight: 600;
  gap: 12px;
  justify-content: center;
  min-height: 60px;
  padding: 8px 24px;
  text-decoration: none;
}

.button.large {
  font-size: 1.5rem;
  min-height: 84px;
}

.button.outline {
  background: none;
  border: 2px solid;
  color: var(--accent);
}

.button.green {
  background: var(--call-answer);
  color: var(--call-text);
}

.avatar {
  border-radius: 50%;
  color: var(--call-text);
  display: grid;
  font-size: 2em;
  font-weight: 700;
  height: 2.6em;
  place-items: center;
  width: 2.6em;
}

.avatar .icon {
  height: 1.3em;
  width: 1.3em;
}

.call {
  --focus: var(--call-text);
  background: var(--call-page);
  color: var(--call-text);
  color-scheme: dark;
  display: flex;
  flex-direction: column;
  inset: 0;
  overflow: auto;
  position: fixed;
}

.notice {
  background: var(--call-tile);
  color: var(--call-warning);
  padding: 8px 16px;
  text-align: center;
}

.tap-to-hear {
  margin: 8px;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  justify-content: center;
  padding: 12px 0;
}

.control {
  align-content: start;
  display: grid;
  font-size: 1rem;
  gap: 4px;
  justify-items: center;
  line-height: 1.2;
  min-width: 80px;
  overflow-wrap: normal;
  position: relative;
  width: min-content;
}

.disc {
  background: var(--call-control);
  border-radius: 42px;
  display: grid;
  height: 60px;
  place-items: center;
  width: 60px;
}

.control.on .disc,
.control[aria-pressed='true'] .disc {
  background: var(--call-controlOn);
  color: var(--call-onControlOn);
}

.control.hang-up .disc {
  background: var(--call-hangUp);
  width: 84px;
}

.control.answer .disc {
  background: var(--call-answer);
  width: 84px;
}

@media (min-width: 700px) {
  .controls {
    gap: 8px 24px;
  }

  .control {
    white-space: nowrap;
  }
}
