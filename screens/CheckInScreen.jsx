import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import RatingScale from '../components/checkIn/RatingScale';
import ReadinessRing from '../components/checkIn/ReadinessRing';
import ReadinessWhyRow from '../components/checkIn/ReadinessWhyRow';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import ListGroup from '../components/ui/ListGroup';
import QueryFallback from '../components/ui/QueryFallback';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import ToggleRow from '../components/ui/ToggleRow';
import { getRatings, RATING_FIELDS } from '../domain/checkIns';
import { calculateReadiness } from '../domain/readiness';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { loadCheckIn, saveCheckIn } from '../services/checkIns';
import { formatDate } from '../utils/formatTime';
import { t } from '../utils/i18n';

/** Takes or edits the check-in of `date`. Without that param it follows the current date. */
export default function CheckInScreen({ navigation, route }) {
  const { currentDate } = useTrainingData();
  const date = route.params?.date ?? currentDate;
  const query = useScreenQuery(loadCheckIn, { date });
  const saveAction = useWriteAction(saveCheckIn, { isSingleUse: true });
  const [editedRatings, setEditedRatings] = useState({});
  const [hasNewTweak, setHasNewTweak] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const scrollRef = useRef(null);
  const missingScaleRef = useRef(null);

  const storedRatings = getRatings(query.data);
  const ratings = { ...storedRatings, ...editedRatings };
  const firstMissingField = RATING_FIELDS.find((field) => ratings[field] === null);
  const isEdited = RATING_FIELDS.some((field) => ratings[field] !== storedRatings[field]);
  const discardGuard = useDiscardGuard(isEdited || hasNewTweak);

  function submitCheckIn() {
    setWasSubmitted(true);
    if (firstMissingField) {
      scrollRef.current.revealView(missingScaleRef.current);
      return;
    }
    saveAction.execute({ ...ratings, date }, () => {
      discardGuard.allowRemoval();
      if (hasNewTweak) navigation.replace('TweakEntry');
      else navigation.goBack();
    });
  }

  const screenProps = {
    title: t('checkIn.title'),
    detail: formatDate(date, currentDate),
    onBack: navigation.goBack,
  };

  if (query.data === undefined) {
    return (
      <Screen {...screenProps}>
        <QueryFallback query={query} />
        <DiscardSheet guard={discardGuard} />
      </Screen>
    );
  }

  const footer = (
    <Row>
      <ReadinessRing readiness={firstMissingField ? null : calculateReadiness(ratings)} />
      <Button
        label={t('checkIn.save')}
        isBusy={saveAction.isPending}
        onPress={submitCheckIn}
        style={styles.saveButton}
      />
    </Row>
  );

  return (
    <Screen {...screenProps} footer={footer} scrollRef={scrollRef}>
      {RATING_FIELDS.map((field) => (
        <RatingScale
          key={field}
          ref={field === firstMissingField ? missingScaleRef : null}
          field={field}
          value={ratings[field]}
          isMissing={wasSubmitted && ratings[field] === null}
          onChange={(value) => setEditedRatings((previous) => ({ ...previous, [field]: value }))}
        />
      ))}
      <ListGroup>
        {/* A new tweak starts today, so a past check-in cannot report one. */}
        {date === currentDate && (
          <ToggleRow
            icon={faBandage}
            label={t('checkIn.newTweak')}
            description={t('checkIn.newTweakHint')}
            isOn={hasNewTweak}
            onChange={setHasNewTweak}
          />
        )}
        <ReadinessWhyRow onPress={() => navigation.navigate('Why', { topic: 'readiness' })} />
      </ListGroup>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
