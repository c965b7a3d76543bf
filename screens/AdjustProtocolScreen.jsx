import Screen from '../components/ui/Screen';

export default function AdjustProtocolScreen({ navigation }) {
  return <Screen title="AdjustProtocol" onBack={navigation.goBack} />;
}
