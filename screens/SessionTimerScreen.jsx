import Screen from '../components/ui/Screen';

export default function SessionTimerScreen({ navigation }) {
  return <Screen title="SessionTimer" onBack={navigation.goBack} />;
}
