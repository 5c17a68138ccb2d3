from django.core.mail import send_mass_mail

from doran.accounts.models import Moderator
from doran.safety.models import Report


def send_auto_hide_mail(report: Report) -> None:
    addresses = Moderator.objects.filter(is_active=True).values_list("email", flat=True)
    body = f"{report.target_user or report.get_context_display()} was hidden after three reports."
    send_mass_mail([("[Doran] Auto-hidden", body, None, [address]) for address in addresses])
