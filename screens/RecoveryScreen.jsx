import Screen from '../components/ui/Screen';

export default function RecoveryScreen({ error }) {
  return <Screen title={String(error)} />;
}
