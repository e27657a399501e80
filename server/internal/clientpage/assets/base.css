/* Tokens, type and the parts that every client page shares. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(fonts/inter-400.woff2) format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(fonts/inter-600.woff2) format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url(fonts/inter-800.woff2) format('woff2');
}

:root {
  color-scheme: light dark;
  --primary: #1646b8;
  --primary-tint: #e7edfb;
  --on-primary: #fff;
  --background: #f1f2f7;
  --card: #fff;
  --border: #e0e3eb;
  --text: #111827;
  --muted: #586174;
  --muted-tint: #e9ebf1;
  --success: #0b7040;
  --success-tint: #e1f4e9;
  --warning: #8a4b00;
  --warning-tint: #fff1d6;
  --danger: #be2a1c;
  --danger-tint: #fde9e6;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --primary: #8fb0ff;
    --primary-tint: #1b2949;
    --on-primary: #0b1530;
    --background: #0d1119;
    --card: #171d2a;
    --border: #283043;
    --text: #f1f4fa;
    --muted: #a2acc0;
    --muted-tint: #232b3c;
    --success: #62d69b;
    --success-tint: #12301f;
    --warning: #f7be62;
    --warning-tint: #37290f;
    --danger: #ff9184;
    --danger-tint: #3b1915;
  }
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
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
}
h1,
.heading {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}
h2,
strong,
legend {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
ul {
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
svg {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
  letter-spacing: normal;
}
.sentence-case::first-letter {
  text-transform: uppercase;
}
.muted {
  color: var(--muted);
}
.prose {
  line-height: 1.55;
  white-space: pre-line;
}
.figure,
.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.amount {
  font-size: min(2.125rem, 10vw);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

/* A tone colors a badge, an icon circle or a notice. */
.primary {
  --tone: var(--primary);
  --tint: var(--primary-tint);
}
.neutral {
  --tone: var(--muted);
  --tint: var(--muted-tint);
}
.success {
  --tone: var(--success);
  --tint: var(--success-tint);
}
.warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}
.danger {
  --tone: var(--danger);
  --tint: var(--danger-tint);
}
.badge,
.circle,
.notice {
  background: var(--tint);
  color: var(--tone);
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
}
.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 14px;
}
.notice a {
  color: inherit;
  text-decoration: underline;
}
