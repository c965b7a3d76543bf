import Screen from '../components/ui/Screen';

export default function ProgressScreen({ navigation }) {
  return <Screen title="Progress" onBack={navigation.goBack} />;
}
