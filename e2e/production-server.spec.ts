import { spawnServer } from '@test/support/backend-process';
import { startMockEngine } from '@test/support/engine';

import { expect, test } from './support/fixtures';

test('the first flow works against the production server reading a weather engine', async ({
  newPhone,
}, testInfo) => {
  test.slow();
  const engine = await startMockEngine();
  const server = spawnServer({
    ...engine.settings,
    DATABASE_URL: testInfo.outputPath('server.sqlite'),
  });
  try {
    const phone = await newPhone({ backendUrl: await server.listening, realClock: true });
    await phone.onboard('Lisbon');

    const today = await phone.dev('today');
    await phone.expectEvent(today, 'title').toBe('☀️ 21°/11°');
    await phone.expectEvent(today, 'notes').not.toContain('Sample');
    await expect(phone.row(today)).toContainText('21°');
    expect(Number(engine.requests[0].query.latitude)).toBeCloseTo(38.72, 1);
  } finally {
    await server.stop();
    await engine.close();
  }
});
