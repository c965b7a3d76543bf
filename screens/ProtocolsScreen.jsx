import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import DetailsLink from '../components/protocols/DetailsLink';
import ProtocolBand from '../components/protocols/ProtocolBand';
import StartActions from '../components/protocols/StartActions';
import StartConfirmationSheet from '../components/protocols/StartConfirmationSheet';
import AppText from '../components/ui/AppText';
import ListGroup from '../components/ui/ListGroup';
import ListRow from '../components/ui/ListRow';
import Screen from '../components/ui/Screen';
import { PROTOCOL_IDS } from '../domain/protocols';
import { useProtocolBandProps } from '../hooks/useProtocolBandProps';
import { useSessionStart } from '../hooks/useSessionStart';
import { useTrainingData } from '../hooks/useTrainingData';
import { t } from '../utils/i18n';

/** The three protocols with their current parameters. Each starts as an extra session. */
export default function ProtocolsScreen({ navigation }) {
  const { restRecommendation } = useTrainingData();
  const getBandProps = useProtocolBandProps();
  const sessionStart = useSessionStart();

  return (
    <Screen title={t('protocolList.title')} onBack={navigation.goBack}>
      <AppText color="textSecondary">{t('protocolList.introduction')}</AppText>
      {PROTOCOL_IDS.map((protocolId) => (
        <ProtocolBand key={protocolId} {...getBandProps(protocolId)}>
          <StartActions
            protocolId={protocolId}
            restRecommendation={restRecommendation}
            onStart={sessionStart.startSession}
          />
          <DetailsLink
            protocolId={protocolId}
            onPress={() => navigation.navigate('ProtocolDetail', { protocolId })}
          />
        </ProtocolBand>
      ))}
      <ListGroup title={t('protocolList.reasoning')}>
        <ListRow
          icon={faArrowTrendUp}
          label={t('why.progression.title')}
          description={t('why.progression.tagline')}
          onPress={() => navigation.navigate('Why', { topic: 'progression' })}
        />
        <ListRow
          icon={faHeartPulse}
          label={t('why.readiness.title')}
          description={t('why.readiness.tagline')}
          onPress={() => navigation.navigate('Why', { topic: 'readiness' })}
        />
      </ListGroup>
      <StartConfirmationSheet sessionStart={sessionStart} />
    </Screen>
  );
}
