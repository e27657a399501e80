:root {
  color-scheme: light dark;
  --accent: light-dark(#0b6660, #5fd4c8);
  --on-accent: light-dark(#fff, #06211f);
  --background: light-dark(#f4f6f6, #0e1415);
  --card: light-dark(#fff, #172021);
  --border: light-dark(#dbe2e2, #2a3738);
  --text: light-dark(#12201f, #eef4f4);
  --muted: light-dark(#526361, #9fb1af);
  --danger: light-dark(#b3261e, #ff9184);
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding: 14px 16px;
  background: #12302e;
}
.wordmark {
  color: #fff;
  font-weight: 700;
}
.mode {
  padding: 3px 10px;
  border-radius: 6px;
  background: #ffd97a;
  color: #3d2a00;
  font-size: 12px;
  font-weight: 600;
}
main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}
main {
  max-width: 30rem;
  margin: 0 auto;
  padding: 24px 16px;
}
h1 {
  margin-bottom: 4px;
  font-size: 22px;
  line-height: 1.25;
}
h2 {
  font-size: 15px;
}
a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
p a {
  text-decoration: underline;
}
small,
.muted {
  display: block;
  color: var(--muted);
  font-weight: 400;
}
.amount {
  font-size: 34px;
  font-weight: 700;
}
.panel {
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
}
.panel > * {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 13px 14px;
  color: inherit;
}
.panel > * + * {
  border-top: 1px solid var(--border);
}
.grow {
  flex: 1;
}
.end {
  flex: none;
  font-weight: 600;
  text-align: right;
}
input[type='radio'] {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
input[type='number'],
button {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--muted);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.error {
  padding: 12px 14px;
  border: 1px solid;
  border-radius: 8px;
  color: var(--danger);
}
.leave {
  padding: 12px;
  text-align: center;
}
