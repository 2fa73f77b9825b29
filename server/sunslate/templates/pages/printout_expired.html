{% extends "pages/panel.html" %}

{% block title %}{{ _("This link no longer works") }}{% endblock %}

{% block content %}
<p>{{ _("Print the cards from Sunslate again. Cards that are already printed still work.") }}</p>
<a class="button accent" href="sunslate://">{{ _("Open Sunslate") }}</a>
{% endblock %}
