import Screen from '../components/ui/Screen';

export default function WarmUpScreen({ navigation }) {
  return <Screen title="WarmUp" onBack={navigation.goBack} />;
}
