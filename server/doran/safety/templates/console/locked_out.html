{% extends "console/login_base.html" %}
{% load i18n static %}

{# django-axes renders this page without the admin site's context, which lists the styles. #}
{% block extrastyle %}
  <link rel="stylesheet" href="{% static 'safety/brand.css' %}">
  <link rel="stylesheet" href="{% static 'safety/console.css' %}">
{% endblock %}

{% block card %}
  <h1>{% translate "Too many attempts" %}</h1>
  <p class="muted">{% translate "Logins from this address are paused. Wait 15 minutes, then try again." %}</p>
  <div class="form"><a class="button" href="{% url 'admin:login' %}">{% translate "Back to login" %}</a></div>
{% endblock %}
