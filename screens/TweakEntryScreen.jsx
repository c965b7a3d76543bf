import Screen from '../components/ui/Screen';

export default function TweakEntryScreen({ navigation }) {
  return <Screen title="TweakEntry" onBack={navigation.goBack} />;
}
