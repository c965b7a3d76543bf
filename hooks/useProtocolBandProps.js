import { useNavigation } from '@react-navigation/native';
import { useTrainingData } from './useTrainingData';

/** Returns `getBandProps(protocolId)`, the props of ProtocolBand for a protocol of the active plan. */
export function useProtocolBandProps() {
  const navigation = useNavigation();
  const { protocolStates, profile, plan } = useTrainingData();

  return function getBandProps(protocolId) {
    const protocolState = protocolStates[protocolId];
    return {
      protocolState,
      profile,
      weeklySchedule: plan.weeklySchedule,
      onOpenWhy: () => navigation.navigate('Why', { topic: protocolId }),
      onOpenSetupGuide: () => navigation.navigate('SetupGuide', { loadKg: protocolState.loadKg }),
    };
  };
}
