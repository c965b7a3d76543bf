import Screen from '../components/ui/Screen';

export default function ScheduleScreen({ navigation }) {
  return <Screen title="Schedule" onBack={navigation.goBack} />;
}
