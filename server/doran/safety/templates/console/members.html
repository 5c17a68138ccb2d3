{% extends "console/list.html" %}
{% load i18n %}

{% block toolbar %}
  <form class="search" role="search">
    <input type="search" name="query" value="{{ request.GET.query }}" maxlength="100" aria-label="{% translate 'Nickname or Kakao member number' %}" placeholder="{% translate 'Nickname or Kakao member number' %}">
    <label class="field-label"><input type="checkbox" name="is_suspended" {% if request.GET.is_suspended %}checked{% endif %}> {% translate "Suspended only" %}</label>
    <button class="button primary">{% translate "Search" %}</button>
  </form>
{% endblock %}

{% block columns %}
  <th>{% translate "Member" %}</th>
  <th>{% translate "Status" %}</th>
  <th>{% translate "Joined" %}</th>
{% endblock %}

{% block rows %}
  {% for member in object_list %}
    <tr>
      <td><a class="row-link" href="{% url 'admin:case' user_id=member.id %}">{% include "console/parts/member.html" %}</a></td>
      <td>{% include "console/parts/status.html" %}</td>
      <td>{{ member.created_at|date:"Y.m.d" }}</td>
    </tr>
  {% endfor %}
{% endblock %}

{% block empty %}
  {% include "console/parts/empty.html" with icon="person_search" heading=_("No member found") hint=_("Try part of the nickname, or the whole Kakao member number.") %}
{% endblock %}
