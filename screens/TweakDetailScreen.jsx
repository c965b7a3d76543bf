import Screen from '../components/ui/Screen';

export default function TweakDetailScreen({ navigation }) {
  return <Screen title="TweakDetail" onBack={navigation.goBack} />;
}
