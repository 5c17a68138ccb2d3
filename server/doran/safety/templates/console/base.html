{% extends "admin/base.html" %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}
{% block branding %}{% include "unfold/helpers/site_branding.html" %}{% endblock %}
{% block content %}<div class="console-page">{% block page %}{% endblock %}</div>{% endblock %}
