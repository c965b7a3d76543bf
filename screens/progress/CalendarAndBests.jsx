import { memo, useState } from 'react';
import MonthCalendar from '../../components/progress/MonthCalendar';
import PersonalBestsCard from '../../components/progress/PersonalBestsCard';
import QueryFallback from '../../components/ui/QueryFallback';
import { getMonthStart } from '../../domain/months';
import { combineQueries } from '../../hooks/combineQueries';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useTrainingData } from '../../hooks/useTrainingData';
import { loadCalendarMonth, loadPersonalBests } from '../../services/progress';

/** The lower part of Progress. It has its own queries, so the charts above never wait for it. */
function CalendarAndBests() {
  const { currentDate, profile } = useTrainingData();
  const openRecord = useOpenRecord();
  const [monthStart, setMonthStart] = useState(getMonthStart(currentDate));
  const monthQuery = useScreenQuery(loadCalendarMonth, { monthStart });
  const bestsQuery = useScreenQuery(loadPersonalBests);
  const query = combineQueries([monthQuery, bestsQuery]);
  if (!query.data) return <QueryFallback query={query} />;

  function openBest({ kind, recordId }) {
    openRecord({ kind: kind === 'baseline' ? 'baseline' : 'session', record: { id: recordId } });
  }

  const [month, personalBests] = query.data;
  return (
    <>
      <MonthCalendar month={month} currentDate={currentDate} onSelectMonth={setMonthStart} />
      <PersonalBestsCard
        personalBests={personalBests}
        units={profile.units}
        onOpenBest={openBest}
      />
    </>
  );
}

export default memo(CalendarAndBests);
