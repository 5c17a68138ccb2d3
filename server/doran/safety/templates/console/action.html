{% extends "console/base.html" %}
{% load i18n %}

{% block page %}
  <form class="card form action" method="post">
    <header class="item-header">
      {% if view.kwargs.kakao_id %}
        <h2>{% translate "Kakao member number" %} {{ view.kwargs.kakao_id }}</h2>
      {% else %}
        {% include "console/parts/member.html" %}
        {% if report %}<span class="chip">{{ report.get_context_display }}</span>{% endif %}
      {% endif %}
    </header>
    <p class="callout {% if view.is_destructive %}danger{% endif %}">
      {{ view.consequence }}
      {% if view.is_destructive %}<strong>{% translate "This cannot be undone." %}</strong>{% endif %}
    </p>
    {% include "console/parts/fields.html" %}
    <footer>
      <a class="button plain" href="{{ view.get_success_url }}">{% translate "Cancel" %}</a>
      <button class="button primary">{{ title }}</button>
    </footer>
  </form>
{% endblock %}
