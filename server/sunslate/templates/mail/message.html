<!doctype html>
<html lang="{{ language }}">
  <body style="margin: 0; padding: 24px 12px; background: #faf9f5; color: #1a1a2e; font: 16px/1.6 system-ui, sans-serif">
    <div style="max-width: 520px; margin: auto; overflow: hidden; border: 1px solid #e9e7df; border-radius: 16px; background: #ffffff">
      <div style="padding: 16px 24px; background: #fff176; font-size: 20px; font-weight: 700">Sunslate</div>
      <div style="padding: 8px 24px 16px">
        <h1 style="font-size: 20px; line-height: 1.4">{{ content.subject }}</h1>
        {% for paragraph in content.paragraphs %}
        <p>{{ paragraph }}</p>
        {% endfor %}
        {% if content.link %}
        <p style="margin: 24px 0">
          <a href="{{ content.link.url }}" style="display: inline-block; padding: 12px 20px; border-radius: 12px; background: #ffd700; color: #1a1a2e; font-weight: 600; text-decoration: none">{{ content.link.label }}</a>
        </p>
        {% endif %}
        {% if content.footnote %}
        <p style="color: #5f6072; font-size: 13px">{{ content.footnote }}</p>
        {% endif %}
      </div>
    </div>
  </body>
</html>
