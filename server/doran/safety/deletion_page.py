"""The public page that app stores link to for account deletion."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.http import require_safe
from django.views.decorators.vary import vary_on_headers


@require_safe
@vary_on_headers("Accept-Language")
def show_deletion_page(request: HttpRequest) -> HttpResponse:
    """Answers in the language of `?language=`, else in the browser's."""
    language = request.GET.get("language")
    if language not in dict(settings.LANGUAGES):
        language = translation.get_language_from_request(request)
    context = {
        "languages": settings.LANGUAGES,
        "operator_name": settings.OPERATOR_NAME,
        "contact_email": settings.OPERATOR_EMAIL,
    }
    with translation.override(language):
        return render(request, "safety/account_deletion.html", context)
