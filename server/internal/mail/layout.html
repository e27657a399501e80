<!doctype html>
{{/* Mail clients need tables and inline styles. */}}
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F1F2F7;color:#111827;font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-break:break-word">
  {{with .Paragraphs}}<div style="display:none;max-height:0;overflow:hidden">{{range .}}{{.}} {{end}}</div>{{end}}
  <div role="main">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;background:#FFFFFF;border:1px solid #E0E3EB;border-radius:18px">
    <tr>
      <td style="padding:20px 24px;border-bottom:1px solid #E0E3EB">
        <table role="presentation" cellpadding="0" cellspacing="0">
          <tr>
            <td style="padding-right:12px">
              {{if .Logo}}
              <img src="cid:logo.png" alt="" width="{{.Logo.Width}}" height="{{.Logo.Height}}" style="display:block;border-radius:10px">
              {{else}}
              <div style="width:44px;height:44px;border-radius:12px;background:#5B3A22;color:#FFFFFF;font-weight:700;line-height:44px;text-align:center">{{.Brand.GetInitials}}</div>
              {{end}}
            </td>
            <td>
              <div style="font-size:17px;line-height:22px;font-weight:700">{{.Brand.Name}}</div>
              {{with .Brand.Details}}<div style="color:#586174;font-size:13px;line-height:18px">{{.}}</div>{{end}}
            </td>
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px">
        <h1 style="margin:0;font-size:24px;line-height:30px;font-weight:800">{{.Heading}}</h1>
        {{range .Paragraphs}}<p style="margin:12px 0 0;white-space:pre-line">{{.}}</p>{{end}}
        {{with .Amount}}<p style="margin:20px 0 0;font-size:34px;line-height:40px;font-weight:800">{{.}}</p>{{end}}
        {{with .Code}}<p style="margin:20px 0 0;padding:18px 0;border-radius:14px;background:#E7EDFB;color:#1646B8;font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center">{{.}}</p>{{end}}
        {{with .Rows}}
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px;font-size:15px;line-height:21px">
          {{range .}}
          <tr>
            <td valign="top" width="45%" style="padding:10px 12px 10px 0;border-top:1px solid #E0E3EB;{{if .IsTotal}}font-size:17px;font-weight:800{{else}}color:#586174{{end}}">{{.Label}}</td>
            <td valign="top" align="right" style="padding:10px 0;border-top:1px solid #E0E3EB;{{if .IsTotal}}font-size:17px;font-weight:800{{else}}font-weight:600{{end}}">{{.Value}}</td>
          </tr>
          {{end}}
        </table>
        {{end}}
        {{with .Button}}
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px">
          <tr>
            <td align="center" bgcolor="#1646B8" style="border-radius:12px">
              <a href="{{.URL}}" style="display:block;padding:14px 16px;color:#FFFFFF;font-weight:700;text-decoration:none">{{.Label}}</a>
            </td>
          </tr>
        </table>
        {{end}}
        {{with .Footnote}}<p style="margin:20px 0 0;color:#586174;font-size:13px;line-height:18px">{{.}}</p>{{end}}
      </td>
    </tr>
  </table>
  </div>
</body>
</html>
