{% extends "console/login_base.html" %}
{% load i18n %}

{% block card %}
  <h1>{% translate "Doran console" %}</h1>
  <p class="muted">{% translate "For moderators who keep Doran safe." %}</p>
  <form class="form" method="post" action="{{ app_path }}">
    {% include "console/parts/fields.html" %}
    <button class="button primary">{% translate "Log in" %}</button>
  </form>
{% endblock %}
