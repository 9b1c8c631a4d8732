/**
 * Runs `setUp`, which resolves to a `TestServer`, once for the enclosing block. After each test
 * it restores that server's records, clock and sent messages, which is faster than a new setup.
 */
export function shareScenario(setUp) {
  let server, initialRecords, initialTime;

  beforeAll(async () => {
    server = await setUp();
    await server.getStaff();
    initialRecords = await server.exportRecords();
    initialTime = server.getNow();
  });

  afterEach(async () => {
    await server.restoreRecords(initialRecords);
    server.fixedNow = initialTime;
    server.sentSms = [];
  });
}
