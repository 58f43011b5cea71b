import {createServer} from 'node:http';
import {createApiClient} from './client';

// The `react-native` export of axios needs XMLHttpRequest, which Jest lacks.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const AUTH = {token: 'secret'};

let server;
let api;
let lastRequest;
let reply;

beforeAll(async () => {
  server = createServer((request, response) => {
    lastRequest = request;
    if (reply === null) {
      request.socket.destroy();
    } else {
      response.writeHead(reply.status).end(reply.body);
    }
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  api = createApiClient(`http://127.0.0.1:${server.address().port}/api/`);
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe('createApiClient', () => {
  it('sends the token and the encoded cursor', async () => {
    reply = {status: 200, body: '{}'};
    await api.pull(AUTH, 'a+b=');
    expect(lastRequest.url).toBe('/api/sync/pull?since=a%2Bb%3D');
    expect(lastRequest.headers.authorization).toBe('Bearer secret');
  });

  it('omits the cursor from the first pull', async () => {
    reply = {status: 200, body: '{}'};
    await api.pull(AUTH, null);
    expect(lastRequest.url).toBe('/api/sync/pull');
  });

  it.each([
    [
      'an API error',
      {status: 400, body: '{"code":"code_expired"}'},
      400,
      {code: 'code_expired'},
    ],
    ['a proxy error page', {status: 413, body: '<html>'}, 413, {}],
    ['a truncated body', {status: 200, body: '{"records":['}, null, {}],
    ['a closed connection', null, null, {}],
  ])('rejects %s', async (_name, serverReply, status, details) => {
    reply = serverReply;
    await expect(api.exportAccount(AUTH)).rejects.toMatchObject({
      status,
      details,
    });
  });
});
