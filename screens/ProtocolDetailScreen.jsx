import Screen from '../components/ui/Screen';

export default function ProtocolDetailScreen({ navigation }) {
  return <Screen title="ProtocolDetail" onBack={navigation.goBack} />;
}
