import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../../../dev/emulators/addresses.js';
import { createGatewayPushSender } from '../../../functions/src/adapters/gatewayPushSender.js';
import { backend, createTestUser } from '../../support/backend.js';

const TOKEN = 'ios:device-1';
const PAYLOAD = { title: 'Title', body: 'Body', data: { reportId: 'report-1' } };

let gateway;
let requests;
let sendResponse;

beforeEach(async () => {
  requests = [];
  sendResponse = (response) => response.end();
  gateway = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    sendResponse(response);
  });
  await once(gateway.listen(0, LOOPBACK_HOST), 'listening');
});

afterEach(() => gateway.close().closeAllConnections());

function createPushSender(gatewayUrl = `http://${LOOPBACK_HOST}:${gateway.address().port}`) {
  return createGatewayPushSender({ firestore: backend.firestore, gatewayUrl, gatewayToken: 'secret' });
}

it('posts a registration with the bearer token', async () => {
  await createPushSender().register(TOKEN);

  expect(requests).toEqual([{ authorization: 'Bearer secret', body: { type: 'register', token: TOKEN } }]);
});

it('addresses a message by the device token, without the uid', async () => {
  const user = await createTestUser({ pushToken: TOKEN });

  await createPushSender().send(user.uid, PAYLOAD);

  expect(requests[0].body).toEqual({ type: 'send', token: TOKEN, channelId: 'alerts', ...PAYLOAD });
});

it('posts nothing for a user without a token', async () => {
  await createPushSender().send((await createTestUser()).uid, PAYLOAD);

  expect(requests).toEqual([]);
});

it('succeeds without a gateway URL', async () => {
  const user = await createTestUser({ pushToken: TOKEN });

  await expect(createPushSender('').send(user.uid, PAYLOAD)).resolves.toBeUndefined();
});

it('rejects with the status of a failed request', async () => {
  sendResponse = (response) => response.writeHead(503).end();

  await expect(createPushSender().register(TOKEN)).rejects.toThrow('status 503');
});

it('rejects when the gateway does not answer', async () => {
  sendResponse = () => {};

  await expect(createPushSender().register(TOKEN)).rejects.toMatchObject({ name: 'TimeoutError' });
});
