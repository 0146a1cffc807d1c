<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;background:#F5F7FA;color:#1F2937;font:16px/1.5 Roboto,'Segoe UI',Helvetica,Arial,sans-serif">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
<tr><td align="center" style="padding:32px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;text-align:left">
    <tr><td style="padding:16px 28px;border-radius:12px 12px 0 0;background:#1976D2;color:#FFFFFF;font-size:20px;font-weight:700">Roomcue</td></tr>
    <tr><td style="padding:28px;border-radius:0 0 12px 12px;background:#FFFFFF;word-break:break-word">
      <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">{% block heading %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </td></tr>
    <tr><td align="center" style="padding:16px 28px;color:#5F6875;font-size:13px">Not for emergencies or patient care decisions.</td></tr>
  </table>
</td></tr>
</table>
</body>
</html>
