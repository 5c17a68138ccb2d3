import { useTranslation } from 'react-i18next';

import { useBlockMember } from '../../../api/blocks';
import { confirm, showToast } from '../../ui';
import { openReport } from '../reportTarget';

export function useSafetyActions() {
  const { t } = useTranslation('safety');
  const blockMember = useBlockMember();

  /** Asks with the texts of `dialog`, then blocks. Resolves to true once `member` is blocked. */
  async function confirmBlock({ id, nickname }, dialog) {
    const isConfirmed = await confirm({
      title: t('block.title', { nickname }),
      message: t('block.consequence'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
      ...dialog,
    });
    if (!isConfirmed) return false;
    try {
      await blockMember.mutateAsync(id);
    } catch {
      // The query client has shown the error.
      return false;
    }
    showToast(t('block.done', { nickname }));
    return true;
  }

  /** Returns the `{report, block}` menu actions for `target`, the argument of `openReport`. */
  function getSafetyMenuActions(target) {
    async function blockAuthor() {
      if (await confirmBlock(target.member)) target.onBlocked?.();
    }
    return {
      report: {
        label: t('report.action'),
        icon: 'flag-outline',
        requiresConnection: true,
        onPress: () => openReport(target),
      },
      block: {
        label: t('block.confirm'),
        icon: 'ban-outline',
        isDestructive: true,
        requiresConnection: true,
        onPress: blockAuthor,
      },
    };
  }

  return { confirmBlock, getSafetyMenuActions };
}
