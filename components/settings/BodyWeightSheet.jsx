import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { BODY_WEIGHT_KG } from '../../domain/limits';
import { PROTOCOL_IDS } from '../../domain/protocols';
import { formatProtocolName } from '../../utils/formatTraining';
import { formatLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import WeightStepper from '../ui/WeightStepper';

/** Edits body weight, and previews the added load that each protocol would then need. */
export default function BodyWeightSheet({ profile, protocolStates, isSaving, onSave, onClose }) {
  const [bodyWeightKg, setBodyWeightKg] = useState(profile.bodyWeightKg);
  const previewProfile = { ...profile, bodyWeightKg: bodyWeightKg ?? profile.bodyWeightKg };

  const footer = (
    <Button
      label={t('common.save')}
      isBusy={isSaving}
      isDisabled={bodyWeightKg === null}
      onPress={() => onSave({ bodyWeightKg })}
    />
  );

  return (
    <BottomSheet title={t('settings.bodyWeight.label')} onClose={onClose} footer={footer}>
      <Card>
        <WeightStepper
          label={t('settings.bodyWeight.field')}
          valueKg={bodyWeightKg}
          onChange={setBodyWeightKg}
          rangeKg={BODY_WEIGHT_KG}
          units={profile.units}
        />
      </Card>
      <AppText color="textSecondary">{t('settings.bodyWeight.explanation')}</AppText>
      {PROTOCOL_IDS.map((protocolId) => (
        <Row key={protocolId} accessible>
          <IconBadge
            icon={PROTOCOL_THEMES[protocolId].icon}
            bandColor={PROTOCOL_THEMES[protocolId].bandColor}
          />
          <View style={styles.protocolText}>
            <AppText variant="bodyBold">{formatProtocolName(protocolId)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatLoad(protocolStates[protocolId].loadKg, previewProfile)}
            </AppText>
          </View>
        </Row>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ protocolText: { flex: 1 } });
