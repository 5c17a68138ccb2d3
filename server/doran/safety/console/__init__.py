"""The moderator console: pages on a django-unfold admin site that registers no model."""
