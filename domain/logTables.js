/** The tables that a climber sees as their log, each with the field that holds its local date. */
export const LOG_DATE_FIELDS = {
  Session: 'localDate',
  CheckIn: 'date',
  Tweak: 'startedOn',
  BaselineTest: 'localDate',
};

export const LOG_TABLE_NAMES = Object.keys(LOG_DATE_FIELDS);
