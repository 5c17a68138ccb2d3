{% extends "console/list.html" %}
{% load i18n %}

{% block toolbar %}
  <p class="muted">{% translate "People refused for being under 50. Clear a rejection when someone mistyped their birth year." %}</p>
  <form class="search" role="search">
    <input type="search" name="query" value="{{ request.GET.query }}" maxlength="100" inputmode="numeric" aria-label="{% translate 'Kakao member number' %}" placeholder="{% translate 'Kakao member number' %}">
    <button class="button primary">{% translate "Search" %}</button>
  </form>
{% endblock %}

{% block columns %}
  <th colspan="2">{% translate "Kakao member number" %}</th>
{% endblock %}

{% block rows %}
  {% for rejection in object_list %}
    <tr>
      <td><strong>{{ rejection.kakao_id }}</strong></td>
      <td class="row-action"><a class="button" href="{% url 'admin:clear_age_rejection' rejection.kakao_id %}">{% translate "Clear age rejection" %}</a></td>
    </tr>
  {% endfor %}
{% endblock %}

{% block empty %}
  {% include "console/parts/empty.html" with icon="cake" heading=_("No age rejection found") hint=_("Only the Kakao member number of a refused person is stored.") %}
{% endblock %}
