import Screen from '../components/ui/Screen';

export default function SessionResultScreen({ navigation }) {
  return <Screen title="SessionResult" onBack={navigation.goBack} />;
}
