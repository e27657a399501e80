/* The proposal, its decision bar and its sheets. */

.title {
  display: grid;
  gap: 2px;
  padding: 2px 0;
}
.pdf-link {
  display: flex;
  align-items: center;
  gap: 6px;
  margin: -12px 0;
  padding: 12px 0;
  white-space: nowrap;
}
.item strong {
  white-space: pre-line;
}
.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4/3;
  border-radius: 10px;
  background: var(--muted-tint);
  object-fit: cover;
}

.decision {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  justify-content: center;
  gap: 12px;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--card);
}
.decision .accept {
  flex: 1;
  max-width: 23rem;
}
.decision div {
  display: none;
}
.undecided main {
  padding-bottom: 7rem;
}
.undecided aside {
  display: contents;
}

dialog {
  position: fixed;
  inset: auto 0 0;
  width: 100%;
  max-width: 32rem;
  max-height: 100%;
  margin: 0 auto;
  overflow: auto;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--card);
  color: inherit;
}
dialog form {
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
}
dialog::backdrop,
.scrim {
  position: fixed;
  inset: 0;
  background: rgb(8 12 20 / 60%);
}
.close {
  margin: -10px;
  padding: 12px;
  color: var(--muted);
  line-height: 0;
}

@media (prefers-reduced-motion: no-preference) {
  dialog[open] {
    animation: slide-in 0.2s ease-out;
  }
}
@keyframes slide-in {
  from {
    transform: translateY(2rem);
  }
}

@media (min-width: 56rem) {
  .wide main {
    grid-template-columns: minmax(0, 1fr) 23rem;
    grid-template-rows: auto 1fr;
    gap: 16px 24px;
    padding-bottom: 48px;
  }
  .wide h1 {
    font-size: 1.75rem;
  }
  .wide aside {
    display: grid;
    grid-area: 2 / 2;
  }
  .title {
    grid-area: 1 / 1;
  }
  .details {
    grid-area: 2 / 1;
  }
  .decision {
    position: sticky;
    inset: 24px 0 auto;
    flex-direction: column;
    padding: 20px;
    border: 1px solid var(--border);
    border-radius: 18px;
  }
  .decision div {
    display: grid;
    gap: 4px;
    margin-bottom: 4px;
  }
  .decision .accept {
    flex: none;
  }
  .decision .outline {
    order: 1;
  }
  dialog {
    inset: 0;
    height: fit-content;
    margin: auto;
    border-radius: 24px;
  }
}
