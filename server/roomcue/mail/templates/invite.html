{% extends "layout.html" %}
{% block heading %}Join {{ office_name }}{% endblock %}
{% block content %}
<p style="margin:0 0 24px">Your team uses Roomcue to signal when a room is ready and to see who is on the way. Open this invitation on the phone or computer that you use at work.</p>
<p style="margin:0 0 24px"><a href="{{ activation_url }}" style="display:inline-block;padding:14px 28px;border-radius:8px;background:#1976D2;color:#FFFFFF;font-weight:700;text-decoration:none">Join your office</a></p>
<p style="margin:0 0 12px;color:#5F6875;font-size:14px">If the button does nothing, copy this link into your browser:<br><span style="word-break:break-all">{{ activation_url }}</span></p>
<p style="margin:0;color:#5F6875;font-size:14px">The link is for you alone and lasts {{ day_count }} days. If you weren't expecting it, you can ignore this email.</p>
{% endblock %}
