"""Callbacks of `settings.UNFOLD`."""

from typing import Any

from django.http import HttpRequest
from django.urls import reverse
from django.utils.translation import gettext as _


def get_site_title(request: HttpRequest) -> str:
    return _("Doran console")


def build_sidebar(request: HttpRequest) -> list[dict[str, Any]]:
    items = [
        {"title": _("Report queue"), "icon": "flag", "link": reverse("admin:index")},
        {"title": _("Members"), "icon": "group", "link": reverse("admin:members")},
        {"title": _("Age rejections"), "icon": "cake", "link": reverse("admin:age_rejections")},
        {"title": _("Audit log"), "icon": "history", "link": reverse("admin:audit_log")},
    ]
    return [{"items": items}]
