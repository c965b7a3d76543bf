import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../assets/theme/tokens';
import MoveSessionSheet from '../components/schedule/MoveSessionSheet';
import UpcomingSessionList from '../components/schedule/UpcomingSessionList';
import WeeklyScheduleEditor from '../components/schedule/WeeklyScheduleEditor';
import AppText from '../components/ui/AppText';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSessionMove } from '../hooks/useSessionMove';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { saveWeeklySchedule } from '../services/schedule';
import { formatProtocolName } from '../utils/formatTraining';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** Edits the training week, and moves single planned sessions. */
export default function ScheduleScreen({ navigation }) {
  const { plan, calendar, currentDate, restRecommendation } = useTrainingData();
  const showToast = useShowToast();
  const saveAction = useWriteAction(saveWeeklySchedule);
  const sessionMove = useSessionMove();
  const [weeklySchedule, setWeeklySchedule] = useState(plan.weeklySchedule);

  const isEdited = weeklySchedule.some((entry, weekday) => entry !== plan.weeklySchedule[weekday]);
  const discardGuard = useDiscardGuard(isEdited);
  const hasFutureMoves = calendar.schedule.moves.some(
    ({ fromDate, toDate }) => fromDate > currentDate && toDate > currentDate,
  );

  function saveWeek() {
    saveAction.execute({ weeklySchedule }, () =>
      showToast({ tone: 'success', message: t('schedule.saved') }),
    );
  }

  const footer = (
    <Button
      label={t('schedule.save')}
      isDisabled={!isEdited}
      isBusy={saveAction.isPending}
      onPress={saveWeek}
    />
  );

  return (
    <Screen title={t('schedule.title')} onBack={navigation.goBack} footer={footer}>
      <View>
        <AppText variant="heading" role="heading">
          {t('schedule.week')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('schedule.weekHint')}
        </AppText>
      </View>
      <WeeklyScheduleEditor weeklySchedule={weeklySchedule} onChange={setWeeklySchedule} />
      <View style={styles.upcoming}>
        {isEdited ? (
          <Notice
            message={t(`schedule.upcoming.${hasFutureMoves ? 'unsavedWithMoves' : 'unsaved'}`)}
          />
        ) : (
          <UpcomingSessionList
            calendar={calendar}
            restRecommendation={restRecommendation}
            onSelect={sessionMove.beginMove}
          />
        )}
      </View>

      {sessionMove.session && (
        <MoveSessionSheet
          sessionMove={sessionMove}
          sessionName={formatProtocolName(sessionMove.session.protocolId)}
        />
      )}
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ upcoming: { marginTop: SPACING.compact } });
