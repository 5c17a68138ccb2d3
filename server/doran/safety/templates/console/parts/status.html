{% load i18n %}
{% if member.status == "suspended" %}
  <span class="chip danger">{% translate "Suspended" %}</span>
{% elif not member or member.status == "deleted" %}
  <span class="chip">{% translate "Account deleted" %}</span>
{% elif member.is_hidden %}
  <span class="chip warning">{% translate "Auto-hidden" %}</span>
{% elif member.status == "active" %}
  <span class="chip success">{% translate "Active" %}</span>
{% else %}
  <span class="chip">{% translate "Setting up" %}</span>
{% endif %}
