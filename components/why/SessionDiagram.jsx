import { Fragment } from 'react';
import { View } from 'react-native';
import { listIntegers } from '../../domain/limits';
import { buildTimeline, calculateDurationSec } from '../../domain/timeline';
import { formatDuration } from '../../utils/formatTime';
import { formatRhythm, formatSets } from '../../utils/formatTraining';
import { createThemedStyles } from '../../utils/theme';
import TagList from '../ui/TagList';

/** A session on a Band: one bar for each hang, grouped in sets. The rests are not to scale. */
export default function SessionDiagram({ protocolState }) {
  const styles = useStyles();
  const { sets, reps } = protocolState;
  const durationSec = calculateDurationSec(buildTimeline(protocolState));

  return (
    <>
      <View aria-hidden style={styles.diagram}>
        {listIntegers({ min: 1, max: sets }).map((setNumber) => (
          <Fragment key={setNumber}>
            {setNumber > 1 && <View style={styles.setRest} />}
            <View style={[styles.set, { flex: reps }]}>
              {listIntegers({ min: 1, max: reps }).map((repNumber) => (
                <View key={repNumber} style={styles.hang} />
              ))}
            </View>
          </Fragment>
        ))}
      </View>
      <TagList
        labels={[
          formatSets(protocolState),
          formatRhythm(protocolState),
          formatDuration(durationSec),
        ]}
      />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  diagram: { flexDirection: 'row', alignItems: 'flex-end', marginVertical: 4 },
  set: { flexDirection: 'row', gap: 2 },
  hang: { flex: 1, height: 40, borderRadius: 4, backgroundColor: palette.action },
  setRest: { flex: 3, height: 3, backgroundColor: palette.onBandFaint },
}));
