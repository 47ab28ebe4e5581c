@import '../fonts.css';

:root {
  color-scheme: light dark;
  --border: light-dark(#d5dbe0, #39414a);
  --link: light-dark(#00707a, #40e0d0);
  --muted: light-dark(#5b636e, #a9b2bc);
  --surface: light-dark(#ffffff, #1a1f23);
}

body {
  margin: 0;
  background: light-dark(#e9eef0, #282e34);
  color: light-dark(#111827, #f9fafb);
  font:
    14px Roboto,
    sans-serif;
}

main {
  display: flex;
  justify-content: safe center;
  gap: 40px;
  padding: 28px;
}

iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 44px;
  background: var(--surface);
  box-shadow:
    0 0 0 8px #0b0e11,
    0 20px 50px #0005;
}

.controls {
  display: grid;
  grid-template: auto auto auto auto minmax(0, 1fr) / 280px 280px;
  gap: 12px;
  height: 844px;
}

h1,
.wide {
  grid-column: 1 / -1;
}

h1 {
  margin: 4px 0;
  color: var(--link);
  font: 24px Comfortaa-Bold;
}

h2 {
  margin: 0 0 2px;
  font: 15px Comfortaa-Bold;
}

section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

h2,
label,
summary,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

p,
small {
  margin: 0;
  color: var(--muted);
  font: 13px Roboto;
}

[role='alert'] {
  color: light-dark(#c4122f, #ff8a96);
}

a {
  color: var(--link);
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

button {
  padding: 9px 14px;
  border: 0;
  border-radius: 30px;
  background: light-dark(#ddf8f4, #123533);
  color: var(--link);
  font: 500 14px Roboto;
  cursor: pointer;
}

button.primary {
  background: #40e0d0;
  color: #04222b;
}

button:active,
button:disabled {
  opacity: 0.6;
}

select,
input[type='text'] {
  width: 136px;
  padding: 7px 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  font: inherit;
}

input[type='text'] {
  flex: 1;
}

[role='switch'] {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 7px, #0000 8px) left / 20px no-repeat #858e98;
  cursor: pointer;
  transition: background 0.15s;
}

[role='switch']:checked {
  background-color: #00a79d;
  background-position: right;
}

.inbox {
  overflow-y: auto;
}

details {
  padding-top: 10px;
  border-top: 1px solid var(--border);
}

summary {
  cursor: pointer;
}

pre {
  font: inherit;
  white-space: pre-wrap;
}
