import { randomUUID } from 'node:crypto';
import { cardProgramRoutes } from '@guide/core/contracts/club';
import { parkingModerationRoutes } from '@guide/core/contracts/parking';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { afterAll, expect, test } from 'vitest';
import { getProblemCode } from './get-problem-code';
import { loadSampleDataset } from './load-sample-dataset';
import { createRoadEventClient } from './road-event-client';
import { startTestServer } from './test-server';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const { api } = await server.createMember({ role: 'moderator' });
const roadEvents = createRoadEventClient(server);
const position = roadEvents.createPosition();
const params = { id: randomUUID() };

const camera = {
  saveValue: (speedLimit: number, expectedVersion?: string) =>
    api.request(roadEventModerationRoutes.saveFixedCamera, {
      params,
      body: { type: 'speedcam', ...position, speedLimit, expectedVersion },
    }),
  async readValue() {
    const { event } = await api.request(roadEventModerationRoutes.getEvent, { params });
    return { value: event.speedLimit, version: event.version };
  },
};

const program = {
  saveValue: (value: number, expectedVersion?: string) =>
    api.request(cardProgramRoutes.saveProgram, {
      params,
      body: { name: 'Klub', description: String(value), color: '#14603C', expectedVersion },
    }),
  async readValue() {
    const { programs } = await api.request(cardProgramRoutes.listPrograms, {});
    const { description, version } = programs.find(({ id }) => id === params.id)!;
    return { value: Number(description), version };
  },
};

const storedZone = (await api.request(parkingModerationRoutes.listZones, { query: {} })).zones[0]!;
const zoneParams = { id: storedZone.id };
const zone = {
  saveValue: (tariffPerHour: number, expectedVersion?: string) =>
    api.request(parkingModerationRoutes.saveZone, {
      params: zoneParams,
      body: { ...storedZone, tariffPerHour, expectedVersion },
    }),
  async readValue() {
    const response = await api.request(parkingModerationRoutes.getZone, { params: zoneParams });
    return { value: response.zone.tariffPerHour, version: response.zone.version };
  },
};

test.each(Object.entries({ camera, program, zone }))(
  'of two edits of one version of a %s, the later gets a conflict',
  async (_, { saveValue, readValue }) => {
    await saveValue(30);
    const { version } = await readValue();
    const values = [50, 70];

    const results = await Promise.all(
      values.map((value) => getProblemCode(saveValue(value, version))),
    );

    expect(results.filter(Boolean)).toEqual(['record-changed']);
    const stored = await readValue();
    expect(stored.value).toBe(values[results.indexOf(null)]);
    expect(await getProblemCode(saveValue(90, stored.version))).toBeNull();
  },
);

test('a vote does not conflict with the edit of a camera', async () => {
  const { event } = await camera.saveValue(30);
  await roadEvents.sendVote(event, { voteType: 'confirm' });
  expect(await getProblemCode(camera.saveValue(50, event.version))).toBeNull();
});

test('an edit does not recreate a deleted record', async () => {
  await program.saveValue(30);
  const { version } = await program.readValue();
  await api.request(cardProgramRoutes.deleteProgram, { params });
  expect(await getProblemCode(program.saveValue(50, version))).toBe('not-found');
});
