import Screen from '../components/ui/Screen';

export default function RestoreScreen({ navigation }) {
  return <Screen title="Restore" onBack={navigation.goBack} />;
}
