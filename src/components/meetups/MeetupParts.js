import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Icon, Inline, Text } from '../ui';
import { getMeetupState } from './schedule';

const STATE_CHIPS = {
  full: { icon: 'people', tone: 'warning' },
  past: { icon: 'time-outline', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

/** The state of `meetup` and the member's own attendance. An open meetup needs no mark. */
export function MeetupStatus({ meetup, children }) {
  const { t } = useTranslation('meetups');
  const state = getMeetupState(meetup);
  const showsAttendance = meetup.isAttending && state !== 'cancelled';
  if (state === 'open' && !showsAttendance && !children) return null;
  return (
    <Inline wrap>
      {children}
      {state !== 'open' && <Chip label={t(`state.${state}`)} {...STATE_CHIPS[state]} />}
      {showsAttendance && (
        <Chip
          label={t(state === 'past' ? 'state.attended' : 'state.attending')}
          icon="checkmark-circle"
          tone="success"
        />
      )}
    </Inline>
  );
}

/** Strikes out the title of a cancelled meetup. Other props go to `Text`. */
export function MeetupTitle({ meetup, ...props }) {
  const isCancelled = meetup.state === 'cancelled';
  return (
    <Text
      color={isCancelled ? 'textMuted' : 'text'}
      style={isCancelled && styles.struck}
      {...props}
    >
      {meetup.title}
    </Text>
  );
}

export function MeetupFact({ icon, text }) {
  return (
    <Inline style={styles.shrink}>
      <Icon name={icon} color="textMuted" />
      <Text color="textMuted" style={styles.shrink}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  shrink: { flexShrink: 1 },
});
