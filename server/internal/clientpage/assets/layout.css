/* The page frame, cards, rows and controls. */

.preview-bar {
  padding: 10px 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.8125rem;
  text-align: center;
}
.masthead {
  border-bottom: 1px solid var(--border);
  background: var(--card);
}
.masthead .row,
main {
  max-width: 32rem;
  margin: 0 auto;
  padding: 16px;
}
.masthead a {
  color: inherit;
  font-weight: 400;
  white-space: nowrap;
}
.logo {
  flex: none;
  max-width: 7.5rem;
  height: 44px;
  border-radius: 10px;
  background: #fff;
  object-fit: contain;
}
.monogram {
  display: grid;
  place-items: center;
  width: 44px;
  background: #5b3a22;
  color: #fff;
  font-weight: 800;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.spread {
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: 4px;
}
.item {
  align-items: baseline;
}
.grow {
  flex: 1;
  min-width: 0;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
.list {
  padding: 0;
}
.list li,
.list > .totals {
  padding: 14px 16px;
}
.list li + li,
.list > .totals {
  border-top: 1px solid var(--border);
}
a.row {
  color: inherit;
  font-weight: 400;
}
a.row > svg {
  color: var(--muted);
}

.totals div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 3px 0;
}
.totals dt {
  overflow-wrap: normal;
}
.totals dd {
  text-align: right;
}
.totals .total {
  margin-top: 8px;
  padding-top: 11px;
  border-top: 1px solid var(--border);
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.01em;
}
.totals .total:first-child {
  margin: 0;
  padding-top: 3px;
  border: 0;
}

.hero {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 12px 0;
  text-align: center;
  text-wrap: balance;
}
.hero .muted {
  margin-top: 2px;
}
.hero .circle {
  width: 4rem;
  height: 4rem;
  margin: 8px 0 10px;
}
.hero .circle svg {
  width: 1.875rem;
  height: 1.875rem;
}
.hero.alone {
  padding-top: 18vh;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--primary);
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  overflow-wrap: normal;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.94);
}
.button:active {
  filter: brightness(0.85);
}
.button.outline {
  background: var(--card);
  color: var(--primary);
}
.button:disabled {
  border-color: var(--border);
  background: var(--muted-tint);
  color: var(--muted);
  cursor: not-allowed;
}
.field {
  width: 100%;
  min-height: 52px;
  margin-top: 6px;
  padding: 14px;
  border: 1px solid var(--muted);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  resize: vertical;
}
.field:focus {
  border-color: var(--primary);
  outline-offset: -1px;
}
.field[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  margin-top: 6px;
  color: var(--danger);
  font-size: 0.8125rem;
}

@media (min-width: 56rem) {
  main {
    padding-block: 32px;
  }
  .wide .masthead .row,
  .wide main {
    max-width: 64rem;
  }
}
@media print {
  body {
    background: none;
  }
  .button,
  a.card {
    display: none;
  }
}
