import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { useVoiceState } from '../../api/voice';
import { getKeywordLabel } from '../../utils/labels';
import { MemberIdentity } from '../recommendations/MemberIdentity';
import { Card, Chip, Icon, Inline } from '../ui';

/** The member's photo, name and keywords. It opens the profile that others see. */
export function MyProfileCard({ onPress }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  const keywords = useVoiceState().data?.profile?.selfKeywords ?? [];
  return (
    <Card aria-label={t('my.viewProfile', { nickname: me.nickname })} onPress={onPress}>
      <MemberIdentity
        member={me}
        avatarSize={80}
        variant="heading"
        accessory={<Icon name="chevron-forward" color="outline" />}
      />
      <Inline wrap>
        {keywords.map((keyword) => (
          <Chip key={keyword.id} tone="primary" label={getKeywordLabel(keyword)} />
        ))}
      </Inline>
    </Card>
  );
}
