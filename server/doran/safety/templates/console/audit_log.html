{% extends "console/list.html" %}
{% load i18n %}

{% block columns %}
  <th>{% translate "Time" %}</th>
  <th>{% translate "Moderator" %}</th>
  <th>{% translate "Decision" %}</th>
  <th>{% translate "Member" %}</th>
  <th>{% translate "Note" %}</th>
{% endblock %}

{% block rows %}
  {% for record in object_list %}
    <tr>
      <td class="single-line">{{ record.created_at|date:"Y.m.d H:i" }}</td>
      <td>{{ record.moderator }}</td>
      <td>
        <strong>{{ record.get_action_display }}</strong>
        {% if record.report_count %}<p class="muted">{% blocktranslate count count=record.report_count %}{{ count }} report{% plural %}{{ count }} reports{% endblocktranslate %}</p>{% endif %}
      </td>
      <td>
        {% if record.member %}
          <a class="row-link" href="{% url 'admin:case' user_id=record.member_id %}">{% include "console/parts/member.html" with member=record.member %}</a>
        {% else %}–{% endif %}
      </td>
      <td class="user-text">{{ record.note|default:"–" }}</td>
    </tr>
  {% endfor %}
{% endblock %}

{% block empty %}
  {% include "console/parts/empty.html" with icon="history" heading=_("No actions yet") hint=_("Every moderator action is recorded here, and cannot be changed.") %}
{% endblock %}
