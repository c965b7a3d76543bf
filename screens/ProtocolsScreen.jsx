import Screen from '../components/ui/Screen';

export default function ProtocolsScreen({ navigation }) {
  return <Screen title="Protocols" onBack={navigation.goBack} />;
}
