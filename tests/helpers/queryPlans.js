/** Runs `action` and returns the steps of SQLite's plan for each statement that it executed. */
export async function recordQueryPlans(context, action) {
  const connection = await context.sqlite.openConnection();
  const spy = jest.spyOn(connection, 'getAllAsync');
  await action();
  const statements = [...spy.mock.calls];
  spy.mockRestore();

  const steps = [];
  for (const [sql, parameters] of statements) {
    const rows = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    steps.push(...rows.map(({ detail }) => detail));
  }
  return steps;
}
