{% load console i18n %}
<section class="card member-panel">
  {% include "console/parts/avatar.html" %}
  <h2>{{ member|get_display_name }}</h2>
  {% include "console/parts/status.html" %}
  {% if not member %}
    <p class="muted">{% translate "The authors of this content no longer have an account." %}</p>
  {% else %}
    <dl>
      {% if member.deleted_at %}
        <dt>{% translate "Left" context "date" %}</dt><dd>{{ member.deleted_at|date:"Y.m.d" }}</dd>
      {% else %}
        <dt>{% translate "Age" %}</dt><dd>{{ age }}</dd>
        <dt>{% translate "Neighborhood" %}</dt><dd>{{ member.neighborhood_name|default:"–" }}</dd>
      {% endif %}
      <dt>{% translate "Joined" %}</dt><dd>{{ member.created_at|date:"Y.m.d" }}</dd>
    </dl>
    {% if suspension_reason is None %}
      <a class="button primary" href="{% url 'admin:suspend' member.id %}{% querystring until=until %}">{% translate "Suspend member" %}</a>
    {% else %}
      <div class="callout danger">
        <strong>{% translate "Reason shown to the member" %}</strong>
        <p class="user-text">{{ suspension_reason }}</p>
      </div>
      <a class="button primary" href="{% url 'admin:reinstate' member.id %}">{% translate "Reinstate member" %}</a>
    {% endif %}
    {% if open_items|length > 1 %}
      <a class="button" href="{% url 'admin:dismiss_all' member.id %}{% querystring until=until %}">{% translate "Dismiss all reports" %}</a>
    {% endif %}
    {% if not member.deleted_at %}
      <a class="button plain" href="{% url 'admin:delete_account' member.id %}">{% translate "Delete account on request" %}</a>
    {% endif %}
  {% endif %}
</section>
