import Screen from '../components/ui/Screen';

export default function RpeEntryScreen({ navigation }) {
  return <Screen title="RpeEntry" onBack={navigation.goBack} />;
}
