import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { NoticesButton } from '../notices/NoticesButton';
import { Screen, Segments, TabHeader } from '../ui';
import { LikeList } from './LikeList';
import { MatchList } from './MatchList';

const SEGMENTS = ['received', 'sent', 'matches'];

export function HeartsScreen() {
  const { t } = useTranslation('likes');
  const [segment, setSegment] = useState('received');
  const options = SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }));
  return (
    <Screen header={<TabHeader title={t('common:tabs.Hearts')} action={<NoticesButton />} />}>
      <Segments options={options} value={segment} onChange={setSegment} style={styles.segments} />
      {segment === 'matches' ? <MatchList /> : <LikeList key={segment} direction={segment} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginTop: spacing.xs, marginHorizontal: spacing.gutter },
});
