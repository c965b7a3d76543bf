import Screen from '../components/ui/Screen';

export default function PaywallScreen({ navigation }) {
  return <Screen title="Paywall" onBack={navigation.goBack} />;
}
