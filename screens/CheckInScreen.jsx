import Screen from '../components/ui/Screen';

export default function CheckInScreen({ navigation }) {
  return <Screen title="CheckIn" onBack={navigation.goBack} />;
}
