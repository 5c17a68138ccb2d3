from doran.safety.models import Report, ReportState


def count_open_reports(*, user_id: str) -> int:
    return Report.objects.filter(target_user_id=user_id, state=ReportState.OPEN).count()
