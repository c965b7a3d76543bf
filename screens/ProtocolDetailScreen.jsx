import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../assets/theme/tokens';
import ChangeRow from '../components/protocols/ChangeRow';
import NextStepCard from '../components/protocols/NextStepCard';
import ParameterRows from '../components/protocols/ParameterRows';
import PausedNotice from '../components/protocols/PausedNotice';
import ProtocolBand from '../components/protocols/ProtocolBand';
import AppText from '../components/ui/AppText';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import ValueRow from '../components/ui/ValueRow';
import { isProtocolHidden } from '../domain/readiness';
import { buildTimeline, calculateDurationSec } from '../domain/timeline';
import { useProtocolBandProps } from '../hooks/useProtocolBandProps';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { loadProtocolChanges } from '../services/protocolChanges';
import { formatDuration } from '../utils/formatTime';
import { t } from '../utils/i18n';

const PAGE_SIZE = 40;

/** One protocol: its parameters, its next step, and every change that it has had. */
export default function ProtocolDetailScreen({ navigation, route }) {
  const { protocolId } = route.params;
  const insets = useSafeAreaInsets();
  const { protocolStates, profile, currentDate, restRecommendation } = useTrainingData();
  const getBandProps = useProtocolBandProps();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useScreenQuery(loadProtocolChanges, { protocolId, limit });
  const protocolState = protocolStates[protocolId];
  const durationSec = calculateDurationSec(buildTimeline(protocolState));

  function loadNextPage() {
    if (query.data?.hasMore) setLimit(query.data.changes.length + PAGE_SIZE);
  }

  function openSourceRecord({ sessionId, tweakId }) {
    if (sessionId !== null) navigation.navigate('SessionDetail', { sessionId });
    else navigation.navigate('TweakDetail', { tweakId });
  }

  function renderChange({ item: change }) {
    const hasSourceRecord = change.sessionId !== null || change.tweakId !== null;
    return (
      <ChangeRow
        change={change}
        units={profile.units}
        currentDate={currentDate}
        onPress={hasSourceRecord ? () => openSourceRecord(change) : undefined}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ProtocolBand {...getBandProps(protocolId)}>
        {isProtocolHidden(protocolId, restRecommendation) && (
          <PausedNotice restRecommendation={restRecommendation} />
        )}
      </ProtocolBand>
      <Card title={t('protocolDetail.parameters')}>
        <ParameterRows
          protocolState={protocolState}
          profile={profile}
          omittedVariables={['load']}
        />
        <ValueRow label={t('parameter.targetRpe')} value={protocolState.targetRpe} />
        <ValueRow label={t('parameter.duration')} value={formatDuration(durationSec)} />
        <Button
          label={t('protocolDetail.adjust')}
          variant="secondary"
          icon={faSliders}
          onPress={() => navigation.navigate('AdjustProtocol', { protocolId })}
        />
      </Card>
      <NextStepCard protocolState={protocolState} profile={profile} />
      <AppText variant="heading" role="heading">
        {t('protocolDetail.changes')}
      </AppText>
    </View>
  );
  const emptyState = query.data ? (
    <IllustratedMessage drawing="chart" message={t('protocolDetail.noChanges')} />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <Screen title={t('protocolDetail.title')} onBack={navigation.goBack} isScrollable={false}>
      <FlashList
        data={query.data?.changes ?? []}
        keyExtractor={(change) => String(change.id)}
        renderItem={renderChange}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onEndReached={loadNextPage}
        // By default a change added at the top would scroll the header away.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          padding: SPACING.page,
          paddingBottom: insets.bottom + SPACING.gap,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap } });
