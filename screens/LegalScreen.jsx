import Screen from '../components/ui/Screen';

export default function LegalScreen({ navigation }) {
  return <Screen title="Legal" onBack={navigation.goBack} />;
}
