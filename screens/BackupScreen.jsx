import Screen from '../components/ui/Screen';

export default function BackupScreen({ navigation }) {
  return <Screen title="Backup" onBack={navigation.goBack} />;
}
