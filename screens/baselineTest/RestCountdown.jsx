import RestBand from '../../components/baseline/RestBand';
import { useTimer } from '../../hooks/useTimer';

/** Times a rest of `durationSec`. It keeps running while the set-up guide is open. */
export default function RestCountdown({ durationSec, nextName, onEnd }) {
  const timer = useTimer([{ phase: 'setRest', durationSec }], {
    onEnd,
    shouldPauseOnNavigation: false,
  });
  return <RestBand timer={timer} nextName={nextName} />;
}
