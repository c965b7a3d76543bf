import Screen from '../components/ui/Screen';

export default function BaselineTestScreen({ navigation }) {
  return <Screen title="BaselineTest" onBack={navigation.goBack} />;
}
