"""Demo data for development, which `manage.py seed` stores."""
