import escapeHtml from 'escape-html';

// Styles are inline and the layout is a table, since mail clients support little else.

export function renderButton(label: string, url: string): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:24px 0;padding:16px;border-radius:12px;background:#0277B8;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

export function renderNote(text: string): string {
  return `<p style="margin:0;color:#5B6472;font-size:15px">${escapeHtml(text)}</p>`;
}

export function renderLayout(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F5F8FB;color:#1F2937;font:17px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
    <tr>
      <td style="padding:24px;border-radius:20px 20px 0 0;background:#0369A1;color:#FFFFFF">
        <div style="font-size:26px;font-weight:700">Wellnear</div>
        <div>Doctors nearby. Your health at home.</div>
      </td>
    </tr>
    <tr>
      <td style="padding:24px;border-radius:0 0 20px 20px;background:#FFFFFF">
        <h1 style="margin:0;font-size:22px">${escapeHtml(title)}</h1>
        ${contentHtml}
      </td>
    </tr>
  </table>
</body>
</html>`;
}
