import { useTranslation } from 'react-i18next';

import { useServiceInfo } from '../../api/serviceInfo';
import { Card, Header, QueryView, Screen, Skeleton, Text } from '../ui';

function Section({ title, children }) {
  return (
    <Card>
      <Text role="heading" variant="subheading" color="primaryText">
        {title}
      </Text>
      {children}
    </Card>
  );
}

/** `params.document` is terms or privacy. A text change needs a new CONSENT_VERSION on the server. */
export function LegalDocumentScreen({ route }) {
  const { t } = useTranslation('legal');
  const serviceInfo = useServiceInfo();
  const { title, sections } = t(route.params.document, { returnObjects: true });
  return (
    <Screen scroll header={<Header />}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{t('effectiveDate')}</Text>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
      <Section title={t('contact.title')}>
        <Text>{t('contact.message')}</Text>
        <QueryView query={serviceInfo} skeleton={<Skeleton />} isInline>
          {({ operatorName, contactEmail }) => (
            <Text variant="label" selectable>{`${operatorName}\n${contactEmail}`}</Text>
          )}
        </QueryView>
      </Section>
    </Screen>
  );
}
