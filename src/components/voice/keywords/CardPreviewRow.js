import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../../api/me';
import { ProfileCard } from '../../recommendations/ProfileCard';
import { Row, Sheet } from '../../ui';

/** Opens the member's own Meet card, as it would look with `audio` and `selection`. */
export function CardPreviewRow({ audio, selection }) {
  const { t } = useTranslation('voice');
  const [isOpen, setIsOpen] = useState(false);
  const profile = {
    member: useMe(),
    audio,
    selfKeywords: selection.self,
    idealKeywords: selection.ideal,
    sharedKeywordIds: [],
  };
  return (
    <>
      <Row icon="id-card" label={t('card.open')} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={t('card.title')} onClose={() => setIsOpen(false)}>
        <ProfileCard profile={profile} />
      </Sheet>
    </>
  );
}
