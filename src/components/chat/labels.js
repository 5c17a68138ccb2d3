import { i18n } from '../../i18n';
import { getMemberName } from '../../utils/labels';

export function getChatTitle({ kind, title, partner }) {
  return kind === 'club' ? title : getMemberName(partner);
}

/** Returns one line that stands for `message` in a list or a banner. */
export function formatMessagePreview({ kind, body, isRemoved }) {
  if (isRemoved) return i18n.t('chat:message.removed');
  return kind === 'text' ? body.replace(/\s+/g, ' ') : i18n.t(`chat:preview.${kind}`);
}
