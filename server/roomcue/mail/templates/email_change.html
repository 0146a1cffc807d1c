{% extends "layout.html" %}
{% block heading %}Your email address was changed{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ admin_name }} changed the address that you sign in to {{ office_name }} with. From now on, your codes go to <b>{{ new_email }}</b>.</p>
<p style="margin:0;color:#5F6875;font-size:14px">If you weren't expecting this, tell your office manager.</p>
{% endblock %}
