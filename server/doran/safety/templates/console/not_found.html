{% extends "console/base.html" %}
{% load i18n %}

{% block page %}
  {% include "console/parts/empty.html" with icon="search_off" heading=_("This page no longer exists") hint=_("Deleted accounts and old reports are erased after a while.") has_queue_link=True %}
{% endblock %}
