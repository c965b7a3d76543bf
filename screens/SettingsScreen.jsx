import Screen from '../components/ui/Screen';

export default function SettingsScreen({ navigation }) {
  return <Screen title="Settings" onBack={navigation.goBack} />;
}
