// A Mustache template. Only the styles and the images' data URIs are inserted unescaped.
export const PROPOSAL_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=816">
<meta name="format-detection" content="telephone=no, address=no, date=no">
<title>{{documentTitle}}</title>
<style>{{{styles}}}</style>
</head>
<body>
<main>
  <header>
    {{#logoDataUri}}<img class="logo" src="{{{.}}}" alt="{{businessName}} logo">{{/logoDataUri}}
    {{^logoDataUri}}<div class="initials">{{businessInitials}}</div>{{/logoDataUri}}
    <div class="business">
      <p class="business-name">{{businessName}}</p>
      <p class="muted">{{#licenseNo}}License {{.}} · {{/licenseNo}}{{businessPhone}}</p>
    </div>
    <div class="figure">
      <p class="document-name">Proposal</p>
      <p class="muted">{{reference}}</p>
    </div>
  </header>

  <table class="facts">
    <tr><th>Prepared for</th><th>Date</th><th>Valid until</th><th class="figure">Price</th></tr>
    <tr>
      <td>
        <strong>{{clientName}}</strong>
        {{#clientDetails}}<p class="address">{{.}}</p>{{/clientDetails}}
      </td>
      <td>{{date}}</td>
      <td>{{validUntil}}</td>
      <td class="figure"><strong class="total">{{total}}</strong></td>
    </tr>
  </table>

  <h1>{{title}}</h1>
  {{#scopeParagraphs.length}}
  <section>
    <h2>Scope of work</h2>
    {{#scopeParagraphs}}<p class="text">{{.}}</p>{{/scopeParagraphs}}
  </section>
  {{/scopeParagraphs.length}}

  <table class="items">
    <thead>
      <tr><th>Item</th><th class="figure">Quantity</th><th class="figure">Unit price</th><th class="figure">Amount</th></tr>
    </thead>
    <tbody>
      {{#lineItems}}
      <tr{{#isShort}} class="unbroken"{{/isShort}}>
        <td class="text">{{description}}</td>
        <td class="figure">{{quantity}}</td>
        <td class="figure">{{unitPrice}}</td>
        <td class="figure">{{lineTotal}}</td>
      </tr>
      {{/lineItems}}
    </tbody>
  </table>
  <div class="unbroken">
    <table class="totals">
      {{#totalRows}}<tr><th>{{label}}</th><td class="figure">{{amount}}</td></tr>{{/totalRows}}
    </table>
  </div>

  {{#photoRows.length}}
  <section>
    {{#photoRows}}
    <div class="photo-row unbroken">
      {{#isFirst}}<h2>Photos</h2>{{/isFirst}}
      {{#dataUris}}<img src="{{{.}}}" alt="Job site">{{/dataUris}}
    </div>
    {{/photoRows}}
  </section>
  {{/photoRows.length}}

  {{#termsParagraphs.length}}
  <section class="terms">
    <h2>Terms</h2>
    {{#termsParagraphs}}<p class="text">{{.}}</p>{{/termsParagraphs}}
  </section>
  {{/termsParagraphs.length}}

  <footer class="unbroken">
    <strong>Ready to go ahead?</strong>
    Accept online with the link we send you, or call {{businessPhone}} with any questions.
  </footer>
</main>
</body>
</html>`;
