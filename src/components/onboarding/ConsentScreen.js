import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGiveConsents, useMe } from '../../api/me';
import { spacing } from '../../theme';
import { TipList } from '../safety/TipList';
import { Button, CheckboxRow, ErrorNotice, Inline, Notice, RowGroup, Screen, Text } from '../ui';
import { ExitButton } from './ExitButton';

const REQUIRED_KINDS = ['terms', 'privacy'];
const SUMMARY_ICONS = {
  data: 'person-outline',
  purpose: 'heart-outline',
  retention: 'time-outline',
  refusal: 'hand-left-outline',
};

function PrivacySummary() {
  const { t } = useTranslation('onboarding');
  const tips = Object.entries(SUMMARY_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`consent.summary.${name}.title`),
    message: t(`consent.summary.${name}.body`),
  }));
  return <TipList tips={tips} />;
}

export function ConsentScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  // The server accepts a nickname only after consent, so this member agreed to an earlier version.
  const isRenewal = Boolean(useMe().nickname);
  const [agreedKinds, setAgreedKinds] = useState([]);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const giveConsents = useGiveConsents({ meta: { hasOwnErrorUi: true } });
  const hasAgreedToAll = agreedKinds.length === REQUIRED_KINDS.length;

  function setAgreement(kind, isAgreed) {
    const otherKinds = agreedKinds.filter((other) => other !== kind);
    setAgreedKinds(isAgreed ? [...otherKinds, kind] : otherKinds);
  }

  function submitConsents() {
    setHasTriedSubmit(true);
    if (hasAgreedToAll) giveConsents.mutate(REQUIRED_KINDS);
  }

  const footer = (
    <>
      {hasTriedSubmit && !hasAgreedToAll && <Notice tone="danger" message={t('consent.missing')} />}
      <ErrorNotice error={hasAgreedToAll ? giveConsents.error : null} />
      <Button
        label={t('consent.submit')}
        requiresConnection
        isLoading={giveConsents.isPending}
        onPress={submitConsents}
      />
    </>
  );

  return (
    <Screen scroll footer={footer} isFooterRaised contentStyle={styles.content}>
      <Text role="heading" variant="title">
        {t(isRenewal ? 'consent.renewal.title' : 'consent.title')}
      </Text>
      {isRenewal && <Text>{`${t('legal:lastChange')} ${t('consent.renewal.message')}`}</Text>}
      <RowGroup>
        <CheckboxRow
          label={t('consent.all')}
          isChecked={hasAgreedToAll}
          onChange={(isAgreed) => setAgreedKinds(isAgreed ? REQUIRED_KINDS : [])}
        />
        {REQUIRED_KINDS.map((kind) => (
          <Inline key={kind} wrap gap="xs" style={styles.document}>
            <CheckboxRow
              label={t(`consent.${kind}`)}
              isChecked={agreedKinds.includes(kind)}
              onChange={(isAgreed) => setAgreement(kind, isAgreed)}
              style={styles.checkbox}
            />
            <Button
              label={t('consent.read')}
              aria-label={t('consent.readDocument', { title: t(`legal:${kind}.title`) })}
              variant="plain"
              size="medium"
              onPress={() => navigation.navigate('LegalDocument', { document: kind })}
            />
          </Inline>
        ))}
      </RowGroup>
      <PrivacySummary />
      <ExitButton label={t('consent.decline')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
  document: { justifyContent: 'flex-end' },
  checkbox: { flexGrow: 1, flexBasis: 190 },
});
