/* The payment form. */

.methods {
  min-width: 0;
  border: 0;
}
.methods legend {
  margin-bottom: 12px;
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.01em;
}
.method {
  align-items: flex-start;
  border-radius: 14px;
  cursor: pointer;
}
.method input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--primary);
}
.method .caption {
  display: block;
  margin-top: 4px;
}
.method .badge {
  padding-block: 1px;
}
.method:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
  box-shadow: inset 0 0 0 1px var(--primary);
}

/* Each method has its own totals; only the checked method's are shown. */
form:has([value='card']:checked) .bank-totals,
form:has([value='bank_debit']:checked) .card-totals {
  display: none;
}

.footnote {
  text-align: center;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner svg {
    animation: spin 1s linear infinite;
  }
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
