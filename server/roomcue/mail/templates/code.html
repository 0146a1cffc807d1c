{% extends "layout.html" %}
{% block heading %}{{ "Your code" if codes | length == 1 else "Your codes" }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">Enter {{ "this code" if codes | length == 1 else "the code for your office" }} in Roomcue to sign in.</p>
{% for office_name, code in codes %}
<div style="margin:0 0 16px;padding:16px;border-radius:8px;background:#E3F2FD;text-align:center">
  <div style="color:#1565C0;font-size:34px;font-weight:700;letter-spacing:6px">{{ code }}</div>
  <div style="font-size:14px">{{ office_name }}</div>
</div>
{% endfor %}
<p style="margin:0;color:#5F6875;font-size:14px">A code works once and lasts {{ minute_count }} minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this email.</p>
{% endblock %}
