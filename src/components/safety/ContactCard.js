import { useTranslation } from 'react-i18next';

import { useServiceInfo } from '../../api/serviceInfo';
import { Button, Card, QueryView, Skeleton, Stack, Text } from '../ui';
import { openLink } from './openLink';

/** The operator's name and address, with a button that starts an email. */
export function ContactCard({ buttonVariant = 'secondary' }) {
  const { t } = useTranslation('safety');
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('contact.title')}
      </Text>
      <QueryView query={useServiceInfo()} skeleton={<Skeleton />} isInline>
        {({ operatorName, contactEmail }) => (
          <Stack>
            <Text color="textMuted" selectable>{`${operatorName}\n${contactEmail}`}</Text>
            <Button
              label={t('contact.sendEmail')}
              icon="mail"
              variant={buttonVariant}
              onPress={() => openLink(`mailto:${contactEmail}`, contactEmail)}
            />
          </Stack>
        )}
      </QueryView>
    </Card>
  );
}
