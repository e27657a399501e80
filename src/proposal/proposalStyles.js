// The page is 720 CSS pixels wide: US Letter less half-inch margins. A fixed width makes iOS,
// which scales content to the paper, lay it out as Android does.
export const PROPOSAL_STYLES = `
@page { size: letter; margin: 0.5in; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  background: #fff;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  color: #111827;
  font: 13px/19px Inter, -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
  word-break: break-word;
}
main { width: 720px; }
@media screen {
  main { width: 816px; margin: 0 auto; padding: 48px; }
}
table { width: 100%; border-spacing: 0; }
th, td { text-align: left; vertical-align: top; }
h2, .facts th {
  padding-bottom: 4px;
  color: #586174;
  font-size: 10px;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
section { margin-top: 10px; }
h2 { margin-top: 20px; }
h1 + section h2, h2:empty { margin-top: 0; }
.text, .address { white-space: pre-line; }
.muted { color: #586174; }
.figure { text-align: right; white-space: nowrap; }

header { display: flex; align-items: center; padding-bottom: 18px; border-bottom: 2px solid #111827; }
.logo { flex: none; max-width: 220px; max-height: 72px; margin-right: 16px; }
.initials {
  flex: none;
  width: 56px;
  margin-right: 16px;
  border-radius: 12px;
  background: #5b3a22;
  color: #fff;
  font-size: 18px;
  font-weight: 700;
  line-height: 56px;
  text-align: center;
}
.business { flex: 1; min-width: 0; margin-right: 24px; }
.business-name { font-size: 18px; font-weight: 700; line-height: 24px; }
.document-name { font-size: 28px; font-weight: 800; line-height: 34px; }

.facts { margin-top: 18px; table-layout: fixed; }
.facts th, .facts td { padding-right: 16px; }
.facts th:first-child { width: 46%; }
h1 { margin-top: 22px; font-size: 22px; font-weight: 800; line-height: 28px; }

.items { margin-top: 20px; }
.items th, .items td { padding: 7px 12px; }
.items th { background: #f1f2f7; font-size: 12px; }
.items th:first-child { width: 100%; }
.items td { border-bottom: 1px solid #e0e3eb; }
.items .figure { padding-left: 20px; }
.totals { width: 320px; margin: 12px 0 0 auto; padding: 0 12px; }
.totals th, .totals td { padding: 3px 0; font-weight: 400; }
.totals tr:nth-last-child(2) > * { padding-bottom: 10px; }
.totals tr:last-child > * {
  padding-top: 10px;
  border-top: 2px solid #111827;
  font-size: 19px;
  font-weight: 800;
  line-height: 26px;
}

.photos { display: flex; padding-top: 2px; }
.photos img { width: 232px; height: 156px; border-radius: 8px; object-fit: cover; }
.photos img + img { margin-left: 12px; }
.terms { font-size: 12px; line-height: 18px; }

.page + .page { page-break-before: always; }
.running-header { display: flex; justify-content: space-between; margin-bottom: 16px; font-size: 11px; }
`;
