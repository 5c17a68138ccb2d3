from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, path
from django.utils.translation import gettext as _
from django.views.decorators.csrf import csrf_protect
from django.views.i18n import set_language
from unfold.sites import UnfoldAdminSite

from doran.safety.console import actions, pages
from doran.safety.console.forms import LoginForm

ROUTES: list[tuple[str, type[pages.ConsolePage], str]] = [
    ("members/", pages.MembersPage, "members"),
    ("members/deleted/", pages.CasePage, "case"),
    ("members/<uuid:user_id>/", pages.CasePage, "case"),
    ("members/<uuid:user_id>/dismiss/", actions.DismissPage, "dismiss_all"),
    ("members/<uuid:user_id>/suspend/", actions.SuspendPage, "suspend"),
    ("members/<uuid:user_id>/reinstate/", actions.ReinstatePage, "reinstate"),
    ("members/<uuid:user_id>/delete/", actions.DeleteAccountPage, "delete_account"),
    ("reports/<uuid:report_id>/dismiss/", actions.DismissPage, "dismiss"),
    ("reports/<uuid:report_id>/remove/", actions.RemoveContentPage, "remove_content"),
    ("age-rejections/", pages.AgeRejectionsPage, "age_rejections"),
    ("age-rejections/<slug:kakao_id>/clear/", actions.ClearAgeRejectionPage, "clear_age_rejection"),
    ("audit-log/", pages.AuditLogPage, "audit_log"),
]


class ConsoleSite(UnfoldAdminSite):
    """No model is registered, so a moderator reaches content only as a report's evidence."""

    login_form = LoginForm
    login_template = "console/login.html"
    password_change_template = "console/password_change.html"

    def has_permission(self, request: Any) -> bool:
        return bool(super().has_permission(request) and request.user.is_verified())

    def index(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> Any:
        return pages.QueuePage.as_view(admin_site=self)(request)

    def password_change_done(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        messages.success(request, _("Your password was changed."))
        return redirect("admin:index")

    def extra_urls(self) -> list[URLPattern]:
        return [
            path("language/", csrf_protect(set_language), name="set_language"),
            *(
                path(route, self.admin_view(page.as_view(admin_site=self)), name=name)
                for route, page, name in ROUTES
            ),
        ]


console_site = ConsoleSite()
