import { create } from 'zustand';

import { onSignOut } from '../../stores/session';

/** What the report sheet is open for, or null while it is closed. */
export const useReportTarget = create(() => ({ target: null }));

/**
 * Opens the report sheet. `target` is `{context, targetRef, member, onBlocked}`; `member` is the
 * author, whom the sheet then offers to block, or null for a deleted member.
 */
export function openReport(target) {
  useReportTarget.setState({ target });
}

export function closeReport() {
  useReportTarget.setState({ target: null });
}

onSignOut(closeReport);
