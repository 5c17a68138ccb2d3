{% extends "unfold/layouts/skeleton.html" %}
{% load i18n static %}

{% block title %}{% translate "Doran console" %}{% endblock %}

{% block base %}
  <main class="login-page">
    <div class="card">
      <img src="{% static 'safety/logo.svg' %}" alt="" width="64" height="64">
      {% block card %}{% endblock %}
    </div>
    <form class="segments" method="post" action="{% url 'admin:set_language' %}">
      {% csrf_token %}
      {% get_current_language as current_language %}
      {% get_available_languages as languages %}
      {% get_language_info_list for languages as language_infos %}
      {% for language in language_infos %}
        <button name="language" value="{{ language.code }}" lang="{{ language.code }}" {% if language.code == current_language %}aria-current="true"{% endif %}>{{ language.name_local }}</button>
      {% endfor %}
    </form>
  </main>
{% endblock %}
