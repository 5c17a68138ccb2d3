{% load console %}
{% if member.photo %}
  <img class="avatar" src="{{ member.photo|get_thumbnail_url }}" alt="">
{% else %}
  <span class="avatar material-symbols-outlined" aria-hidden="true">person</span>
{% endif %}
