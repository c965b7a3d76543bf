import { useState } from 'react';
import { PROTOCOL_THEMES } from '../assets/theme/protocolThemes';
import VariableField from '../components/protocols/VariableField';
import AppText from '../components/ui/AppText';
import Band from '../components/ui/Band';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import Screen from '../components/ui/Screen';
import { getVariableValue, listAdjustableVariables } from '../domain/protocols';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { adjustProtocol } from '../services/adjustments';
import { formatProtocolName } from '../utils/formatTraining';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** Sets a protocol's load, and the other variables that it progresses, by hand. */
export default function AdjustProtocolScreen({ navigation, route }) {
  const { protocolId } = route.params;
  const { protocolStates, profile } = useTrainingData();
  const showToast = useShowToast();
  const adjustAction = useWriteAction(adjustProtocol, { isSingleUse: true });

  const name = formatProtocolName(protocolId);
  const variables = listAdjustableVariables(protocolId);
  const getStoredValue = (variable) => getVariableValue(protocolStates[protocolId], variable);
  const [values, setValues] = useState(() =>
    Object.fromEntries(variables.map((variable) => [variable, getStoredValue(variable)])),
  );
  const hasChanges = variables.some((variable) => values[variable] !== getStoredValue(variable));
  const guard = useDiscardGuard(hasChanges);

  function saveValues() {
    adjustAction.execute({ protocolId, values }, () => {
      showToast({ tone: 'success', message: t('adjustProtocol.saved', { name }) });
      guard.allowRemoval();
      navigation.goBack();
    });
  }

  const footer = (
    <Button
      label={t('adjustProtocol.save')}
      isBusy={adjustAction.isPending}
      isDisabled={!hasChanges || Object.values(values).includes(null)}
      onPress={saveValues}
    />
  );

  return (
    <Screen title={t('adjustProtocol.title')} onBack={navigation.goBack} footer={footer}>
      <Band
        color={PROTOCOL_THEMES[protocolId].bandColor}
        overline={t('adjustProtocol.overline')}
        title={name}
        titleVariant="title"
        drawing="sliders"
      >
        <AppText color="onBand">{t('adjustProtocol.introduction')}</AppText>
      </Band>
      {variables.map((variable) => (
        <VariableField
          key={variable}
          variable={variable}
          value={values[variable]}
          storedValue={getStoredValue(variable)}
          profile={profile}
          onChange={(value) => setValues((previous) => ({ ...previous, [variable]: value }))}
          onOpenSetupGuide={() => navigation.navigate('SetupGuide', { loadKg: values.load })}
        />
      ))}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
