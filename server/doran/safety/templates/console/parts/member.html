{% load console %}
<span class="member">
  {% include "console/parts/avatar.html" %}
  <span>
    <strong>{{ member|get_display_name }}</strong>
    {% if member.neighborhood_name %}<span class="muted">{{ member.neighborhood_name }}</span>{% endif %}
  </span>
</span>
