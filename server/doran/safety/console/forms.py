from typing import Any

from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.signals import user_login_failed
from django.utils.translation import gettext_lazy as _
from django_otp import verify_token
from django_otp.plugins.otp_totp.models import TOTPDevice

from doran.core.limits import LIMITS
from doran.safety.models import ReportReason

NOTE_MAX_LENGTH = LIMITS["report"]["noteMaxLength"]


class LoginForm(AdminAuthenticationForm):
    """One error covers every factor, so a refusal does not confirm a password."""

    code = forms.CharField(
        label=_("Code from your authenticator app"),
        widget=forms.TextInput(attrs={"autocomplete": "one-time-code", "inputmode": "numeric"}),
    )
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": _("The username, password or code is wrong. Try again with a new code."),
    }

    def confirm_login_allowed(self, user: Any) -> None:
        super().confirm_login_allowed(user)
        device = TOTPDevice.objects.devices_for_user(user, confirmed=True).first()
        code = self.cleaned_data.get("code", "").replace(" ", "")
        # django-otp stores `otp_device` in the session at login.
        user.otp_device = device and verify_token(user, device.persistent_id, code)
        if user.otp_device is None:
            # django-axes counts failures through this signal.
            user_login_failed.send(
                sender=__name__, credentials={"username": user.username}, request=self.request
            )
            raise self.get_invalid_login_error()


class DecisionForm(forms.Form):
    note = forms.CharField(
        label=_("Note for the audit log (optional)"),
        help_text=_("Only moderators see it."),
        required=False,
        max_length=NOTE_MAX_LENGTH,
        widget=forms.Textarea(attrs={"rows": 2}),
    )


class ReportDecisionForm(DecisionForm):
    # When the case page was rendered. Later reports stay open, since nobody has seen them.
    until = forms.DateTimeField(widget=forms.HiddenInput)


class SuspensionForm(ReportDecisionForm):
    reason = forms.ChoiceField(
        label=_("Reason"),
        help_text=_("The member sees it in their own language."),
        choices=ReportReason.choices,
        widget=forms.RadioSelect,
    )
    explanation = forms.CharField(
        label=_("Explanation for the member (optional)"),
        help_text=_("Shown as you write it. Do not name a reporter."),
        required=False,
        max_length=NOTE_MAX_LENGTH,
        widget=forms.Textarea(attrs={"rows": 2}),
    )
    should_remove_content = forms.BooleanField(
        label=_("Also remove the reported content"),
        help_text=_("Messages, posts, comments and photos go for good; a reported club is closed."),
        required=False,
        initial=True,
    )
    field_order = ["reason", "explanation", "should_remove_content", "note"]


class SearchForm(forms.Form):
    query = forms.CharField(required=False, max_length=100)
    is_suspended = forms.BooleanField(required=False)
