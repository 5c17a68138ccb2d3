{% load console i18n %}
<ol class="evidence {{ layout }}">
  {% for row in evidence %}
    <li class="{% if row.is_reported %}reported{% endif %} {% if member and row.author_id == member.id %}by-member{% endif %}">
      <p class="byline">
        <strong>{{ row.author|get_display_name }}</strong>
        <time>{{ row.written_at|date:"Y.m.d H:i" }}</time>
        {% if row.is_reported and evidence|length > 1 %}<span class="chip primary">{% translate "Reported" %}</span>{% endif %}
      </p>
      <div class="bubble">
        {% if row.title %}<h4>{{ row.title }}</h4>{% endif %}
        {% if row.body %}<p class="user-text">{{ row.body }}</p>{% endif %}
        {% if row.attachments.all %}
          <div class="attachments">
            {% for attachment in row.attachments.all %}
              {% if attachment.media.kind == "photo" %}
                <a href="{{ attachment.media|get_file_url }}" target="_blank"><img src="{{ attachment.media|get_thumbnail_url }}" alt="{% translate 'Open the photo in full size' %}"></a>
              {% else %}
                <audio controls preload="metadata" src="{{ attachment.media|get_file_url }}" aria-label="{% translate 'Voice recording' %}"></audio>
              {% endif %}
            {% endfor %}
          </div>
        {% endif %}
      </div>
    </li>
  {% endfor %}
</ol>
