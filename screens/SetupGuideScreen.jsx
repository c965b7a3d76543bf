import Screen from '../components/ui/Screen';

export default function SetupGuideScreen({ navigation }) {
  return <Screen title="SetupGuide" onBack={navigation.goBack} />;
}
