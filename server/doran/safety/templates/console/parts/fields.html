{% csrf_token %}
{% for error in form.non_field_errors %}<p class="callout danger" role="alert">{{ error }}</p>{% endfor %}
{% for field in form.hidden_fields %}
  {{ field }}
  {% for error in field.errors %}<p class="callout danger" role="alert">{{ error }}</p>{% endfor %}
{% endfor %}
{% for field in form.visible_fields %}
  <div class="field" {% if field.use_fieldset %}role="radiogroup" aria-label="{{ field.label }}"{% endif %}>
    {% if field.widget_type == "checkbox" %}
      <label class="field-label">{{ field }} {{ field.label }}</label>
    {% else %}
      <label class="field-label" {% if field.id_for_label %}for="{{ field.id_for_label }}"{% endif %}>{{ field.label }}</label>
      {{ field }}
    {% endif %}
    {% if field.help_text %}<div class="muted" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</div>{% endif %}
    {{ field.errors }}
  </div>
{% endfor %}
