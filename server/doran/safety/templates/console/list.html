{% extends "console/base.html" %}
{% load i18n %}

{% block page %}
  {% block toolbar %}{% endblock %}
  {% if object_list %}
    <div class="card table-card">
      <table>
        <thead><tr>{% block columns %}{% endblock %}</tr></thead>
        <tbody>{% block rows %}{% endblock %}</tbody>
      </table>
    </div>
    {% if is_paginated %}
      <nav class="pagination">
        {% if page_obj.has_previous %}<a class="button" href="{% querystring page=page_obj.previous_page_number %}">{% translate "Previous page" %}</a>{% endif %}
        <span>{{ page_obj.number }} / {{ paginator.num_pages }}</span>
        {% if page_obj.has_next %}<a class="button" href="{% querystring page=page_obj.next_page_number %}">{% translate "Next page" %}</a>{% endif %}
      </nav>
    {% endif %}
  {% else %}
    {% block empty %}{% endblock %}
  {% endif %}
{% endblock %}
