import Screen from '../components/ui/Screen';

export default function HistoryScreen({ navigation }) {
  return <Screen title="History" onBack={navigation.goBack} />;
}
