@font-face {
  font-family: Comfortaa;
  font-weight: 700;
  font-display: swap;
  src: url(comfortaa.woff2) format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f8f9fa;
  --border: #e2e6ea;
  --input-border: #858e98;
  --text: #111827;
  --text-muted: #5b636e;
  --primary: #40e0d0;
  --on-primary: #04222b;
  --link: #00707a;
  --tint: #ddf8f4;
  --danger: #c4122f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101214;
    --surface: #1a1f23;
    --border: #2b3137;
    --input-border: #6b7682;
    --text: #f9fafb;
    --text-muted: #a9b2bc;
    --link: #40e0d0;
    --tint: #123533;
    --danger: #ff8a96;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  height: 176px;
  background: var(--tint) url(street.svg) repeat-x center bottom / auto 104px;
}

header nav,
main,
footer {
  width: 100%;
  max-width: 640px;
  margin: 0 auto;
  padding: 24px;
}

header nav {
  display: flex;
  align-items: center;
  padding-block: 12px;
}

main {
  flex: 1;
}

footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
  line-height: 44px;
  padding-block: 12px;
}

h1,
h2,
.wordmark,
.button,
.code {
  font-family: Comfortaa, system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.25;
}

h1 {
  margin: 8px 0 12px;
  font-size: 1.75rem;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.125rem;
}

p {
  margin: 0 0 12px;
}

a {
  color: var(--link);
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.wordmark {
  margin-right: auto;
  font-size: 1.5rem;
  color: var(--link);
}

.language {
  flex: none;
  width: 44px;
  border-radius: 22px;
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 44px;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
}

.language[aria-current='true'] {
  background: var(--background);
  color: var(--link);
}

.muted {
  color: var(--text-muted);
}

.card {
  margin: 16px 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

.code {
  padding: 16px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--link);
  font-size: 1.75rem;
  letter-spacing: 0.12em;
  text-align: center;
  user-select: all;
}

.button {
  display: block;
  width: 100%;
  min-height: 52px;
  margin: 16px 0;
  padding: 16px 24px;
  border: 0;
  border-radius: 30px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.danger {
  background: var(--danger);
  color: var(--background);
}

.field {
  display: block;
  margin: 24px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font:
    1rem system-ui,
    sans-serif;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--link);
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}
