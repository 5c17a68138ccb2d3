{% extends "console/list.html" %}
{% load i18n %}

{% block toolbar %}
  <dl class="totals">
    <div class="card"><dt>{% translate "Members to review" %}</dt><dd>{{ paginator.count }}</dd></div>
    <div class="card"><dt>{% translate "Auto-hidden" %}</dt><dd>{{ hidden_count }}</dd></div>
    <div class="card"><dt>{% translate "Open reports" %}</dt><dd>{{ open_count }}</dd></div>
  </dl>
{% endblock %}

{% block columns %}
  <th>{% translate "Member" %}</th>
  <th>{% translate "Status" %}</th>
  <th>{% translate "Open reports" %}</th>
  <th>{% translate "Reason" %}</th>
  <th>{% translate "Waiting" %}</th>
{% endblock %}

{% block rows %}
  {% for row in rows %}
    <tr>
      <td><a class="row-link" href="{{ row.url }}">{% include "console/parts/member.html" with member=row.member %}</a></td>
      <td>{% include "console/parts/status.html" with member=row.member %}</td>
      <td class="single-line">
        <strong>{% blocktranslate count count=row.open_count %}{{ count }} report{% plural %}{{ count }} reports{% endblocktranslate %}</strong>
        <p class="muted">{% blocktranslate count count=row.reporter_count %}from {{ count }} member{% plural %}from {{ count }} members{% endblocktranslate %}</p>
      </td>
      <td>
        <div class="chips">
          {% for reason in row.reasons %}<span class="chip {% if reason == 'money_request' %}primary{% endif %}">{{ reason.label }}</span>{% endfor %}
        </div>
        <span class="muted">{{ row.contexts|join:" · " }}</span>
      </td>
      <td class="single-line">{{ row.opened_at|timesince }}</td>
    </tr>
  {% endfor %}
{% endblock %}

{% block empty %}
  {% include "console/parts/empty.html" with icon="task_alt" heading=_("No reports are waiting") hint=_("You get a mail when a member is auto-hidden.") %}
{% endblock %}
