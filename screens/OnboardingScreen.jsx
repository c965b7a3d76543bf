import Screen from '../components/ui/Screen';

export default function OnboardingScreen({ navigation }) {
  return <Screen title="Onboarding" onBack={navigation.goBack} />;
}
