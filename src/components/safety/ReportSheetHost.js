import { useTranslation } from 'react-i18next';

import { showAlert } from '../ui';
import { useSafetyActions } from './hooks/useSafetyActions';
import { ReportSheet } from './ReportSheet';
import { closeReport, useReportTarget } from './reportTarget';

/** Shows the sheet that `openReport` asks for, and afterwards offers to block the author. */
export function ReportSheetHost() {
  const { t } = useTranslation('safety');
  const { confirmBlock } = useSafetyActions();
  const target = useReportTarget((state) => state.target);
  if (!target) return null;

  async function acknowledgeReport() {
    closeReport();
    const { member, onBlocked } = target;
    const title = t('report.sentTitle');
    if (!member) {
      await showAlert({ title, message: t('report.sentMessage') });
      return;
    }
    const isBlocked = await confirmBlock(member, {
      title,
      message: `${t('report.sentMessage')}\n\n${t('report.blockOffer', { nickname: member.nickname })}`,
      cancelLabel: t('report.skipBlock'),
    });
    if (isBlocked) onBlocked?.();
  }

  return <ReportSheet target={target} onSent={acknowledgeReport} onClose={closeReport} />;
}
