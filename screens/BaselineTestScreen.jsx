import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { loadBaselineDraft } from '../services/baseline';
import { t } from '../utils/i18n';
import BaselineTestFlow from './baselineTest/BaselineTestFlow';

/** The first baseline test, or a retest when one exists. It resumes today's unfinished test. */
export default function BaselineTestScreen({ navigation }) {
  const query = useScreenQuery(loadBaselineDraft);
  if (query.data !== undefined) return <BaselineTestFlow storedDraft={query.data} />;
  return (
    <Screen title={t('baselineTest.title')} onBack={navigation.goBack}>
      <QueryFallback query={query} />
    </Screen>
  );
}
