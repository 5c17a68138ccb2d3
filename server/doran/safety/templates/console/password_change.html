{% extends "console/base.html" %}

{% block page %}
  <form class="card form action" method="post">
    {% include "console/parts/fields.html" %}
    <footer><button class="button primary">{{ title }}</button></footer>
  </form>
{% endblock %}
