"""Replacements for the recognizer."""


class FakeTranscriber:
    """Returns the queued `texts`, one for each segment, and then no text."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.texts = []
        self.languages = []
        self.on_segment = lambda: None

    def transcribe_segment(self, samples, language):
        self.languages.append(language)
        self.on_segment()
        return self.texts.pop(0) if self.texts else ""
