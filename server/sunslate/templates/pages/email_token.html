{% extends "pages/panel.html" %}
{% set is_invitation = email_token.membership_id is not none %}
{% set needs_current_password = is_invitation and email_token.has_account %}

{% block title -%}
  {% if is_invitation -%}
    {{ _("Join %(school)s on Sunslate", school=email_token.school_name) }}
  {%- elif email_token.has_account -%}
    {{ _("Choose a new password") }}
  {%- else -%}
    {{ _("Finish creating your account") }}
  {%- endif %}
{%- endblock %}

{% block content %}
<p>{{ email_token.email }}</p>
<a class="button accent" href="sunslate://links/{{ token }}">{{ _("Open Sunslate") }}</a>

<form method="post">
  <h2>{{ _("No app on this device? Continue here.") }}</h2>
  <input type="hidden" name="language" value="{{ language }}">
  {# Tells a password manager which account the password belongs to. #}
  <input hidden autocomplete="username" value="{{ email_token.email }}">

  {% if not is_invitation and not email_token.has_account %}
  <label>
    {{ _("Your name") }}
    <input name="name" value="{{ request.form.get('name', '') }}" autocomplete="name" maxlength="120" required>
  </label>
  {% endif %}

  <label>
    {{ _("Your Sunslate password") if needs_current_password else _("New password") }}
    <input type="password" name="password" minlength="{{ min_password_length }}" maxlength="200" required
      autocomplete="{{ 'current-password' if needs_current_password else 'new-password' }}">
    {% if not needs_current_password %}
    <small>{{ _("At least %(count)s characters.", count=min_password_length) }}</small>
    {% endif %}
  </label>

  {% if is_refused %}
  <p role="alert">
    {{ _("That password is incorrect.") if needs_current_password else _("Check what you entered and try again.") }}
  </p>
  {% endif %}
  <button class="button">{{ _("Accept invitation") if is_invitation else _("Save password") }}</button>
</form>

<nav>
  <a href="?language=en" lang="en">English</a>
  <a href="?language=hi" lang="hi">हिन्दी</a>
</nav>
{% endblock %}
