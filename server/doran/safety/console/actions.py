"""A page for each action: GET names the consequence, and POST carries it out."""

from functools import cached_property
from typing import Any, cast

from django.contrib import messages
from django.db.models import QuerySet
from django.forms import Form
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.views.generic import FormView

from doran.accounts.models import Moderator, User
from doran.safety.console.cases import get_case_url
from doran.safety.console.forms import DecisionForm, ReportDecisionForm, SuspensionForm
from doran.safety.console.pages import ConsolePage
from doran.safety.models import Report, ReportContext
from doran.safety.services import moderation

REMOVAL_CONSEQUENCES: dict[str, Any] = {
    ReportContext.PROFILE: _(
        "The member's current photo and voice introduction are deleted. They must add new ones "
        "before they can use Doran again."
    ),
    ReportContext.CHAT: _("The message is erased for everyone in the chat."),
    ReportContext.POST: _("The post is erased with its photos and comments."),
    ReportContext.COMMENT: _("The comment is erased. Replies to it stay."),
    ReportContext.PHOTO: _("The photo is removed from the album."),
    ReportContext.CLUB: _(
        "The club is closed for all its members. Its meetups are cancelled, and its board and "
        "album are erased."
    ),
}


class ActionPage(ConsolePage, FormView):
    """Acts on the URL's `user_id`, or on the content that its `report_id` is about."""

    template_name = "console/action.html"
    form_class: type[Form] = DecisionForm
    consequence: Any
    success_message: Any
    is_destructive = False

    def perform_action(self, decision: moderation.Decision, values: dict[str, Any]) -> None:
        raise NotImplementedError

    @cached_property
    def report(self) -> Report | None:
        report_id = self.kwargs.get("report_id")
        return get_object_or_404(Report, id=report_id) if report_id else None

    @cached_property
    def member(self) -> User | None:
        if user_id := self.kwargs.get("user_id"):
            return get_object_or_404(User, id=user_id)
        return self.report.target_user if self.report else None

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(member=self.member, report=self.report, **kwargs)

    def select_reports(self, values: dict[str, Any]) -> QuerySet[Report]:
        reports = Report.objects.filter(target_user=self.member, created_at__lte=values["until"])
        if self.report:
            return reports.filter(context=self.report.context, target_ref=self.report.target_ref)
        return reports

    def get_initial(self) -> dict[str, Any]:
        return {"until": self.request.GET.get("until") or timezone.now().isoformat()}

    def get_success_url(self) -> str:
        return get_case_url(self.member.id if self.member else None)

    def form_valid(self, form: Form) -> HttpResponse:
        moderator = cast(Moderator, self.request.user)
        try:
            self.perform_action(
                moderation.Decision(moderator, form.cleaned_data["note"]), form.cleaned_data
            )
        except moderation.AlreadyHandledError:
            messages.warning(self.request, _("This was already handled, so nothing changed."))
        else:
            messages.success(self.request, self.success_message)
        return redirect(self.get_success_url())


class DismissPage(ActionPage):
    title = _("Dismiss reports")
    form_class = ReportDecisionForm
    consequence = _(
        "The content stays, and the reporters are told that no breach was found. Whatever these "
        "reports hid becomes visible again."
    )
    success_message = _("The reports were dismissed.")

    def perform_action(self, decision: moderation.Decision, values: dict[str, Any]) -> None:
        moderation.dismiss_reports(decision=decision, reports=self.select_reports(values))


class RemoveContentPage(ActionPage):
    title = _("Remove content")
    form_class = ReportDecisionForm
    success_message = _("The content was removed.")
    is_destructive = True

    @property
    def consequence(self) -> Any:
        effect = REMOVAL_CONSEQUENCES[cast(Report, self.report).context]
        notice = _("The author gets a notice, which names no reporter.")
        return f"{effect} {notice}"

    def perform_action(self, decision: moderation.Decision, values: dict[str, Any]) -> None:
        moderation.remove_content(decision=decision, reports=self.select_reports(values))


class SuspendPage(ActionPage):
    title = _("Suspend member")
    form_class = SuspensionForm
    consequence = _(
        "The member is signed out at once and cannot use Doran, even with a new account, until a "
        "moderator reinstates them. Their reporters are told that action was taken."
    )
    success_message = _("The member was suspended.")

    def perform_action(self, decision: moderation.Decision, values: dict[str, Any]) -> None:
        self.member = moderation.suspend_member(
            decision=decision,
            reports=self.select_reports(values),
            user_id=cast(User, self.member).id,
            reason=values["reason"],
            explanation=values["explanation"],
            should_remove_content=values["should_remove_content"],
        )


class ReinstatePage(ActionPage):
    title = _("Reinstate member")
    consequence = _("The member can sign in and use Doran again. Removed content stays removed.")
    success_message = _("The member was reinstated.")

    def perform_action(self, decision: moderation.Decision, values: dict[str, Any]) -> None:
        moderation.reinstate_member(decision=decision, user_id=cast(User, self.member).id)


class DeleteAccountPage(ActionPage):
    title = _("Delete account")
    consequence = _(
        "Do this only at the member's own request, after confirming who they are. Their profile, "
        "voice, Likes and matches go at once."
    )
    success_message = _("The account was deleted.")
    is_destructive = True

    def perform_action(self, decision: moderation.Decision, values: dict[str, Any]) -> None:
        moderation.delete_account_on_request(decision=decision, user=cast(User, self.member))


class ClearAgeRejectionPage(ActionPage):
    title = _("Clear age rejection")
    consequence = _(
        "This person can enter their birth year again. If Kakao supplies a year under the age "
        "limit, they are still refused."
    )
    success_message = _("The age rejection was cleared.")

    def get_success_url(self) -> str:
        return reverse("admin:age_rejections")

    def perform_action(self, decision: moderation.Decision, values: dict[str, Any]) -> None:
        moderation.clear_age_rejection(decision=decision, kakao_id=self.kwargs["kakao_id"])
