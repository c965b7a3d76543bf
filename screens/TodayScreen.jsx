import StartConfirmationSheet from '../components/protocols/StartConfirmationSheet';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import { useSessionStart } from '../hooks/useSessionStart';
import { useTrainingData } from '../hooks/useTrainingData';

export default function TodayScreen({ navigation }) {
  const { dailyPlan, unratedSession } = useTrainingData();
  const sessionStart = useSessionStart();
  const request = {
    protocolId: dailyPlan.nextSession?.protocolId,
    plannedDate: dailyPlan.nextSession?.date,
  };
  return (
    <Screen title="Today">
      <Button label="Start" onPress={() => sessionStart.startSession(request)} />
      <Button
        label="Warm up"
        onPress={() => sessionStart.startSession({ ...request, hasWarmUp: true })}
      />
      {unratedSession && (
        <Button
          label="Rate session"
          onPress={() => navigation.navigate('RpeEntry', { sessionId: unratedSession.id })}
        />
      )}
      <Button label="Check in" onPress={() => navigation.navigate('CheckIn')} />
      <Button label="Log a tweak" onPress={() => navigation.navigate('TweakEntry')} />
      {['Protocols', 'Progress', 'History', 'Settings'].map((name) => (
        <Button
          key={name}
          label={name}
          variant="secondary"
          onPress={() => navigation.navigate(name)}
        />
      ))}
      <StartConfirmationSheet sessionStart={sessionStart} />
    </Screen>
  );
}
