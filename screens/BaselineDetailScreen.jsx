import Screen from '../components/ui/Screen';

export default function BaselineDetailScreen({ navigation }) {
  return <Screen title="BaselineDetail" onBack={navigation.goBack} />;
}
