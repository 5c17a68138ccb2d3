{% load console i18n %}
{% for evidence in item.versions %}
  {% if not forloop.first %}<p class="muted">{% translate "Edited, then reported again:" %}</p>{% endif %}
  {% include "console/parts/evidence.html" with layout=item.reports.0.context %}
{% endfor %}
<ul class="reports">
  {% for report in item.reports %}
    <li>
      <p class="byline">
        <span class="chip {% if report.reason == 'money_request' %}primary{% endif %}">{{ report.get_reason_display }}</span>
        {% if report.reporter %}
          <a href="{% url 'admin:case' user_id=report.reporter_id %}">{{ report.reporter|get_display_name }}</a>
        {% else %}
          {% translate "Deleted member" %}
        {% endif %}
        <time>{{ report.created_at|date:"Y.m.d H:i" }}</time>
      </p>
      {% if report.note %}<p class="user-text">{{ report.note }}</p>{% endif %}
    </li>
  {% endfor %}
</ul>
