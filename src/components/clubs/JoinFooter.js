import { useTranslation } from 'react-i18next';

import { useJoinClub } from '../../api/clubs';
import { getErrorMessage } from '../../i18n';
import { Button, Footer, showAlert, showToast, Text } from '../ui';
import { isClubFull } from './labels';

/** Join stays enabled in a full club, since a seat may have opened since the club was loaded. */
export function JoinFooter({ club }) {
  const { t } = useTranslation('clubs');
  const joinClub = useJoinClub(club.id);

  async function requestJoin() {
    try {
      await joinClub.mutateAsync();
      showToast(t('join.done'));
    } catch (error) {
      const isFull = error.code === 'club_full';
      showAlert({
        title: isFull ? getErrorMessage(error) : t('join.failed'),
        message: isFull ? t('join.fullMessage') : getErrorMessage(error),
      });
    }
  }

  return (
    <Footer>
      {club.isRemoved ? (
        <Text color="textMuted" align="center">
          {t('errors.removed_from_club')}
        </Text>
      ) : (
        <Button
          label={t('join.label')}
          icon="person-add"
          variant={isClubFull(club) ? 'neutral' : 'primary'}
          isLoading={joinClub.isPending}
          requiresConnection
          onPress={requestJoin}
        />
      )}
    </Footer>
  );
}
