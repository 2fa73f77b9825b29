{% extends "pages/panel.html" %}

{% block title %}{{ _("This link no longer works") }}{% endblock %}

{% block content %}
<p>{{ _("It has expired or was already used. Sign in to Sunslate, or choose “Forgot password?” there to get a new link.") }}</p>
<a class="button accent" href="sunslate://">{{ _("Open Sunslate") }}</a>
{% endblock %}
