import { REASONS_BY_CAUSE } from '../../domain/progression';
import { formatChangeCause, formatSessionOutcome } from '../../utils/formatSessionOutcome';
import { buildProtocolState, buildSession } from '../helpers/builders';

test.each(Object.keys(REASONS_BY_CAUSE))('cause %s has a sentence', (cause) => {
  expect(formatChangeCause({ cause })).toMatch(/^[A-Z].* .*\.$/);
});

test('an early end at the load floor does not report a decrease', () => {
  const protocolState = buildProtocolState('max', { loadKg: 5 });
  const session = buildSession(protocolState, { status: 'abandoned', completedSets: 1, rpe: null });
  const change = { variable: 'load', from: 5, to: 5, reason: 'regress', cause: 'abandonedEarly' };

  expect(formatSessionOutcome(session, change)).toMatch(
    /^You stopped after 1 of 5 sets, but the load is already at its minimum/,
  );
});
