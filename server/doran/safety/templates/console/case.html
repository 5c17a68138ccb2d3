{% extends "console/base.html" %}
{% load i18n %}

{% block page %}
  <div class="case">
    <div class="stack">
      {% for item in open_items %}
        {% with report=item.reports.0 %}
          <article class="card stack" aria-label="{{ report.get_context_display }}">
            <header class="item-header">
              <h3>{{ report.get_context_display }}</h3>
              <span class="muted">{% blocktranslate count count=item.reports|length %}{{ count }} report{% plural %}{{ count }} reports{% endblocktranslate %}</span>
              <a class="button plain" href="{% url 'admin:dismiss' report.id %}{% querystring until=until %}">{% translate "Dismiss" %}</a>
              <a class="button" href="{% url 'admin:remove_content' report.id %}{% querystring until=until %}">{% translate "Remove content" %}</a>
            </header>
            {% include "console/parts/reported_item.html" %}
          </article>
        {% endwith %}
      {% empty %}
        {% include "console/parts/empty.html" with icon="task_alt" heading=_("No open reports") hint=_("Decided reports stay here for 90 days.") has_queue_link=True %}
      {% endfor %}

      {% if decided_items %}<h2>{% translate "Decided reports" %}</h2>{% endif %}
      {% for item in decided_items %}
        {% with report=item.reports.0 %}
          <details class="card">
            <summary class="item-header">
              <h3>{{ report.get_context_display }}</h3>
              <time class="muted">{{ report.decided_at|date:"Y.m.d H:i" }}</time>
              <span class="chip {% if report.state == 'actioned' %}success{% endif %}">{{ report.get_state_display }}</span>
              <span class="material-symbols-outlined" aria-hidden="true">expand_more</span>
            </summary>
            <div class="stack">{% include "console/parts/reported_item.html" %}</div>
          </details>
        {% endwith %}
      {% endfor %}
    </div>

    <aside class="stack">
      {% include "console/parts/member_panel.html" %}
      {% if audit_records %}
        <section class="card stack">
          <h3>{% translate "Moderator actions" %}</h3>
          <ol class="timeline">
            {% for record in audit_records %}
              <li>
                <strong>{{ record.get_action_display }}</strong>
                <p class="muted">{{ record.created_at|date:"Y.m.d H:i" }} · {{ record.moderator }}</p>
                {% if record.note %}<p class="user-text">{{ record.note }}</p>{% endif %}
              </li>
            {% endfor %}
          </ol>
        </section>
      {% endif %}
    </aside>
  </div>
{% endblock %}
