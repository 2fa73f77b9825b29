{% extends "pages/base.html" %}

{% block title %}{{ _("Sign-in cards") }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='printout.css') }}">
<script defer src="{{ url_for('static', filename='printout.js') }}"></script>
{% endblock %}

{% block body %}
<header>
  <div>
    <h1>{{ self.title() }}</h1>
    <p>{{ _("Cut along the dashed lines and give each student their own card. Cards printed earlier still work.") }}</p>
  </div>
  <button id="print" class="button accent">{{ _("Print") }}</button>
</header>

{% if total_count > batch_size %}
<nav>
  {% for batch_offset in range(0, total_count, batch_size) %}
  <a class="button" href="?offset={{ batch_offset }}" {% if batch_offset == offset %}aria-current="page"{% endif %}>
    {{- batch_offset + 1 }}–{{ [batch_offset + batch_size, total_count] | min -}}
  </a>
  {% endfor %}
</nav>
{% endif %}

<main>
  {% for access_code in batch %}
  <article>
    <div>
      <p class="school">
        <img src="{{ url_for('static', filename='logo.svg') }}" alt="Sunslate" width="28" height="28">
        {{ access_code.school_name }}
      </p>
      <h2>{{ access_code.student.display_name }}</h2>
      <small>{{ _("Scan with the tablet's camera, or open Sunslate, tap “Use a sign-in card” and type this code. Keep it secret.") }}</small>
    </div>
    {{ access_code.qr_svg | safe }}
    <code>{{ access_code.code }}</code>
  </article>
  {% endfor %}
</main>
{% endblock %}
