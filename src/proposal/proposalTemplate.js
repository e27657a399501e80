// A Mustache template. Only the styles, the script and the images' data URIs are inserted
// unescaped. Each child of <main> is a block that pagination places on a page.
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
    <tr><th>Prepared for</th><th>Date</th><th>Valid until</th></tr>
    <tr>
      <td>
        <strong>{{clientName}}</strong>
        {{#clientDetails}}<p class="address">{{.}}</p>{{/clientDetails}}
      </td>
      <td>{{date}}</td>
      <td>{{validUntil}}</td>
    </tr>
  </table>

  <h1>{{title}}</h1>
  {{#scopeParagraphs}}
  <section>
    {{#isFirst}}<h2>Scope of work</h2>{{/isFirst}}
    <p class="text">{{value}}</p>
  </section>
  {{/scopeParagraphs}}

  <table class="items">
    <thead>
      <tr><th>Item</th><th class="figure">Quantity</th><th class="figure">Unit price</th><th class="figure">Amount</th></tr>
    </thead>
    <tbody>
      {{#lineItems}}
      <tr>
        <td class="text">{{description}}</td>
        <td class="figure">{{quantity}}</td>
        <td class="figure">{{unitPrice}}</td>
        <td class="figure">{{lineTotal}}</td>
      </tr>
      {{/lineItems}}
    </tbody>
  </table>
  <table class="totals">
    {{#totalRows}}<tr><th>{{label}}</th><td class="figure">{{amount}}</td></tr>{{/totalRows}}
  </table>

  {{#photoRows}}
  <section>
    {{#isFirst}}<h2>Photos</h2>{{/isFirst}}
    <div class="photos">{{#value}}<img src="{{{.}}}" alt="Job site">{{/value}}</div>
  </section>
  {{/photoRows}}

  {{#termsParagraphs}}
  <section class="terms">
    {{#isFirst}}<h2>Terms</h2>{{/isFirst}}
    <p class="text">{{value}}</p>
  </section>
  {{/termsParagraphs}}
</main>
{{#paginationScript}}
<template>
  <div class="running-header muted">
    <span>{{businessName}} · Proposal {{reference}}</span>
    <span class="page-number figure"></span>
  </div>
</template>
<script>{{{.}}}</script>
{{/paginationScript}}
</body>
</html>`;
