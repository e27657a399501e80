<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test inbox</title>
  <link rel="icon" href="data:,">
  <style>
    * { box-sizing: border-box; }
    body { margin: 0; height: 100vh; display: grid; grid-template: auto minmax(0, 1fr) / 380px minmax(0, 1fr); background: #F1F2F7; color: #111827; font: 15px/21px Inter, system-ui, sans-serif; }
    header { grid-column: 1 / -1; padding: 14px 20px; background: #1646B8; color: #FFF; }
    h1 { display: inline; margin: 0 12px 0 0; font-size: 17px; }
    h2 { margin: 0 0 4px; font-size: 18px; line-height: 24px; }
    nav { overflow-y: auto; background: #FFF; border-right: 1px solid #E0E3EB; }
    nav a { display: block; padding: 12px 20px; border-bottom: 1px solid #E0E3EB; color: inherit; text-decoration: none; }
    nav a:hover { background: #F1F2F7; }
    nav a[aria-current] { background: #E7EDFB; box-shadow: inset 3px 0 #1646B8; }
    nav div { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
    time { float: right; margin-left: 8px; }
    time, .muted { color: #586174; font-size: 13px; }
    main { display: flex; flex-direction: column; }
    .envelope { padding: 14px 20px; background: #FFF; border-bottom: 1px solid #E0E3EB; }
    .empty { grid-column: 1 / -1; align-items: center; justify-content: center; padding: 20px; text-align: center; }
    iframe { flex: 1; border: 0; }
    @media (max-width: 760px) { body { grid-template: auto 26vh minmax(0, 1fr) / minmax(0, 1fr); } nav { border-bottom: 1px solid #E0E3EB; } }
  </style>
</head>
<body>
  <header><h1>Test inbox</h1><span>No mail leaves this computer.</span></header>
  {{if .Messages}}
  <nav aria-label="Messages">
    {{range .Messages}}
    <a href="?id={{.ID}}" {{if eq .ID $.Selected.ID}}aria-current="true"{{end}}>
      <time>{{.ReceivedAt.Format "3:04 PM"}}</time>
      <div><strong>{{.FromName}}</strong></div>
      <div>{{.Subject}}</div>
      <div class="muted">To {{.To}}</div>
    </a>
    {{end}}
  </nav>
  <main>
    {{with .Selected}}
    <div class="envelope">
      <h2>{{.Subject}}</h2>
      <div class="muted">From {{.FromName}} · To {{.To}}{{with .ReplyTo}} · Reply to {{.}}{{end}}</div>
    </div>
    <iframe title="Message" src="/dev/inbox/{{.ID}}" sandbox="allow-popups allow-popups-to-escape-sandbox"></iframe>
    {{end}}
  </main>
  {{else}}
  <main class="empty">
    <h2>No mail yet</h2>
    <p>Ask for a sign-in code or send a proposal, and it appears here.</p>
  </main>
  {{end}}
  <script>
    setInterval(async () => {
      const to = new URLSearchParams(location.search).get('to');
      const query = to ? `?${new URLSearchParams({to})}` : '';
      const messages = await (await fetch(`/dev/inbox.json${query}`)).json();
      if (messages.length !== {{.ReceivedCount}}) location.replace(`/dev/inbox${query}`);
    }, 1500);
  </script>
</body>
</html>
