{% extends "pages/panel.html" %}

{% block title %}{{ _("You're all set") }}{% endblock %}

{% block content %}
<p>{{ _("Open Sunslate on your phone or tablet, and sign in as %(email)s.", email=email) }}</p>
<a class="button accent" href="sunslate://">{{ _("Open Sunslate") }}</a>
{% endblock %}
