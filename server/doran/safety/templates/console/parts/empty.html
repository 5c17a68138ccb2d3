{% load i18n %}
<div class="card empty">
  <span class="material-symbols-outlined" aria-hidden="true">{{ icon }}</span>
  <h2>{{ heading }}</h2>
  <p class="muted">{{ hint }}</p>
  {% if has_queue_link %}<a class="button" href="{% url 'admin:index' %}">{% translate "Back to the queue" %}</a>{% endif %}
</div>
