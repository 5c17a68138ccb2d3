"""The console's read-only pages."""

from typing import Any, cast

from django.contrib.admin import AdminSite
from django.db.models import Count, Q, QuerySet
from django.http import Http404, HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404, render
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.views.generic import ListView, TemplateView
from django.views.generic.base import ContextMixin, View

from doran.accounts.models import AgeRejection, User, UserStatus
from doran.accounts.services import compute_age
from doran.core.text import normalize_text
from doran.safety.console import cases
from doran.safety.console.forms import SearchForm
from doran.safety.models import AuditRecord, Report, ReportState
from doran.safety.services.suspension import find_suspension_reason


class ConsolePage(ContextMixin, View):
    """A page inside the admin site's layout."""

    admin_site: AdminSite | None = None
    title: Any = ""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        """Answers a missing object with a console page, since `handler404` answers in JSON."""
        try:
            return super().dispatch(request, *args, **kwargs)
        except Http404:
            return render(request, "console/not_found.html", self.get_layout_context(), status=404)

    def get_layout_context(self) -> dict[str, Any]:
        return {**cast(AdminSite, self.admin_site).each_context(self.request), "title": self.title}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(**self.get_layout_context(), **kwargs)


class ConsoleList(ConsolePage, ListView):
    paginate_by = 50

    def get_filters(self) -> dict[str, Any]:
        """Returns the valid fields of `SearchForm`."""
        form = SearchForm(self.request.GET)
        form.full_clean()
        return form.cleaned_data


class QueuePage(ConsoleList):
    title = _("Report queue")
    template_name = "console/queue.html"

    def get_queryset(self) -> QuerySet[Report, Any]:
        return cases.select_queue_rows()

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = super().get_context_data(**kwargs)
        totals = Report.objects.filter(state=ReportState.OPEN).aggregate(
            open_count=Count("id"),
            hidden_count=Count("target_user", distinct=True, filter=Q(target_user__is_hidden=True)),
        )
        return {**context, **totals, "rows": cases.describe_queue_rows(context["object_list"])}


class CasePage(ConsolePage, TemplateView):
    title = _("Reports and history")
    template_name = "console/case.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        user_id = self.kwargs.get("user_id")
        rendered_at = timezone.now()
        reports = Report.objects.filter(target_user=user_id, created_at__lte=rendered_at)
        context = {
            "until": rendered_at.isoformat(),
            "open_items": cases.list_reported_items(reports.filter(state=ReportState.OPEN)),
            "decided_items": cases.list_reported_items(reports.exclude(state=ReportState.OPEN)),
        }
        if user_id:
            context |= self.describe_member(get_object_or_404(User, id=user_id))
        return super().get_context_data(**context)

    def describe_member(self, member: User) -> dict[str, Any]:
        return {
            "member": member,
            "age": compute_age(member.birth_year),
            "suspension_reason": find_suspension_reason(member),
            "audit_records": member.audit_records.select_related("moderator"),
        }


class MembersPage(ConsoleList):
    title = _("Members")
    template_name = "console/members.html"

    def get_queryset(self) -> QuerySet[User]:
        filters = self.get_filters()
        members = User.objects.exclude(status=UserStatus.DELETED).select_related("photo")
        if filters.get("is_suspended"):
            members = members.filter(status=UserStatus.SUSPENDED)
        if query := normalize_text(filters.get("query", ""), is_multiline=False):
            members = members.filter(Q(nickname__icontains=query) | Q(kakao_id=query))
        return members.order_by("-created_at", "id")


class AgeRejectionsPage(ConsoleList):
    title = _("Age rejections")
    template_name = "console/age_rejections.html"

    def get_queryset(self) -> QuerySet[AgeRejection]:
        query = self.get_filters().get("query", "")
        return AgeRejection.objects.filter(kakao_id__contains=query).order_by("kakao_id")


class AuditLogPage(ConsoleList):
    title = _("Audit log")
    template_name = "console/audit_log.html"
    queryset = AuditRecord.objects.select_related("moderator", "member__photo")
