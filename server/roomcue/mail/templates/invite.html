{% extends "layout.html" %}
{% block heading %}Join {{ office_name }}{% endblock %}
{% block content %}
<p style="margin:0 0 24px">Your team uses Roomcue to signal when a room is ready and to see who is on the way. Open this invitation on the phone or computer that you use at work.</p>
<p style="margin:0 0 24px"><a href="{{ activation_url }}" style="display:inline-block;padding:14px 28px;border-radius:8px;background:#1976D2;color:#FFFFFF;font-weight:700;text-decoration:none">Join your office</a></p>
{% if android_app_url %}
<p style="margin:0 0 24px;padding:16px;border-radius:8px;background:#E3F2FD"><a href="{{ android_app_url }}" style="color:#1565C0;font-weight:700">Get the Android app</a> first if you use an Android phone. It alerts you while the phone is locked.</p>
{% endif %}
<p style="margin:0 0 12px;color:#5F6875;font-size:14px">If the button does nothing, copy this link into your browser:<br><span style="word-break:break-all">{{ activation_url }}</span></p>
<p style="margin:0;color:#5F6875;font-size:14px">The invitation is for you alone and lasts {{ day_count }} days. If you weren't expecting it, you can ignore this email.</p>
{% endblock %}
