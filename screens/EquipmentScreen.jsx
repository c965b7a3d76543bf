import Screen from '../components/ui/Screen';

export default function EquipmentScreen({ navigation }) {
  return <Screen title="Equipment" onBack={navigation.goBack} />;
}
