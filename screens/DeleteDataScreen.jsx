import Screen from '../components/ui/Screen';

export default function DeleteDataScreen({ navigation }) {
  return <Screen title="DeleteData" onBack={navigation.goBack} />;
}
