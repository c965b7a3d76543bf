import Screen from '../components/ui/Screen';

export default function WhyScreen({ navigation }) {
  return <Screen title="Why" onBack={navigation.goBack} />;
}
