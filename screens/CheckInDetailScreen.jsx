import Screen from '../components/ui/Screen';

export default function CheckInDetailScreen({ navigation }) {
  return <Screen title="CheckInDetail" onBack={navigation.goBack} />;
}
