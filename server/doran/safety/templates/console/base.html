{% extends "admin/base.html" %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}
{% block branding %}{% include "unfold/helpers/site_branding.html" %}{% endblock %}
{% block messages %}{% endblock %}

{% block content %}
  <div class="console-page">
    {% for message in messages %}<p class="callout {{ message.level_tag }}" role="status">{{ message }}</p>{% endfor %}
    {% block page %}{% endblock %}
  </div>
{% endblock %}
