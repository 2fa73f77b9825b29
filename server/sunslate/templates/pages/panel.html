{% extends "pages/base.html" %}

{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='panel.css') }}">
{% endblock %}

{% block body %}
<main>
  <img src="{{ url_for('static', filename='logo.svg') }}" alt="Sunslate" width="72" height="72">
  <h1>{{ self.title() }}</h1>
  {% block content %}{% endblock %}
</main>
{% endblock %}
