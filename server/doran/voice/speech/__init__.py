"""Speech-to-text pipeline for 16 kHz mono samples. Independent of Django."""
