{% load i18n static %}{% get_current_language as current_language %}<!doctype html>
<html lang="{{ current_language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% translate "Delete your Doran account" %}</title>
    <link rel="icon" href="{% static 'safety/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'safety/brand.css' %}">
    <link rel="stylesheet" href="{% static 'safety/public.css' %}">
  </head>
  <body>
    <header>
      <img src="{% static 'safety/logo.svg' %}" alt="{% translate 'Doran' %}" width="56" height="56">
      <nav class="segments">
        {% for code, name in languages %}
          <a href="?language={{ code }}" lang="{{ code }}" {% if code == current_language %}aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>
      <h1>{% translate "Delete your Doran account" %}</h1>
      <section class="card">
        <h2>{% translate "In the app" %}</h2>
        <ol>
          <li>{% translate "Open Doran and choose My." %}</li>
          <li>{% translate "Choose Delete account, and confirm." %}</li>
        </ol>
      </section>
      <section class="card">
        <h2>{% translate "Without the app" %}</h2>
        <p>{% translate "Disconnect Doran from the connected services of your Kakao account. That deletes your Doran account too." %}</p>
        <p>{% translate "Or mail us your nickname and neighborhood. We confirm that it is you, then delete the account." %}</p>
        <p>{{ contact_email }}</p>
        <a class="button primary" href="mailto:{{ contact_email }}">{% translate "Write a mail" %}</a>
      </section>
      <section class="card">
        <h2>{% translate "What is deleted" %}</h2>
        <p>{% translate "Your profile, voice, Likes and matches, and the photos and voice messages that you sent in chats, go at once. Remaining data is permanently erased within 30 days." %}</p>
        <h2>{% translate "What stays" %}</h2>
        <ul>
          <li>{% translate "Posts, comments, album photos, text messages, and the clubs and meetups that you made stay without your name." %}</li>
          <li>{% translate "Reports and their copies of the reported content stay until 90 days after the decision." %}</li>
          <li>{% translate "For a suspended account, a keyed hash of the Kakao number and the reason stay, to prevent joining again." %}</li>
        </ul>
      </section>
    </main>
    <footer class="muted">{% blocktranslate %}Doran is operated by {{ operator_name }}.{% endblocktranslate %}</footer>
  </body>
</html>
