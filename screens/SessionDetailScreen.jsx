import Screen from '../components/ui/Screen';

export default function SessionDetailScreen({ navigation }) {
  return <Screen title="SessionDetail" onBack={navigation.goBack} />;
}
