import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openRecord({ kind, record })`, which opens the record's detail screen. */
export function useOpenRecord() {
  const { navigate } = useNavigation();
  return useCallback(
    ({ kind, record }) => {
      if (kind === 'session') navigate('SessionDetail', { sessionId: record.id });
      else if (kind === 'baseline') navigate('BaselineDetail', { baselineId: record.id });
      else if (kind === 'tweak') navigate('TweakDetail', { tweakId: record.id });
      else navigate('CheckInDetail', { date: record.date });
    },
    [navigate],
  );
}
