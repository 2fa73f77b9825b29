{% extends "pages/panel.html" %}

{% block title %}{{ _("Too many tries") }}{% endblock %}

{% block content %}
<p>{{ _("Wait a few minutes and open the link again.") }}</p>
{% endblock %}
