import axios from 'axios';
import {StandInServer} from '../standIn';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {startTestServer} from '../support/server';

/** Returns a function that resolves to {status, body} for any status. */
function createRequester(config) {
  const http = axios.create(config);
  return async (user, route, payload) => {
    const [method, url] = route.split(' ');
    const {status, data} = await http
      .request({
        method,
        url,
        headers: user && {Authorization: `Bearer ${user.accessToken}`},
        [method === 'GET' ? 'params' : 'data']: payload,
      })
      .catch(error => error.response ?? Promise.reject(error));
    return {status, body: data};
  };
}

export async function startStandInBackend() {
  const server = new StandInServer();
  return {
    sendRequest: createRequester({
      baseURL: 'http://stand-in.invalid',
      adapter: server.httpAdapter,
    }),
    getCode: email => server.getCode(email),
    setTime: time => (server.now = () => Date.parse(time)),
    setGatewayDown: isDown => (server.isSmsGatewayDown = isDown),
    close: () => {},
  };
}

export async function startRealBackend() {
  const smsGateway = new FakeSmsGateway();
  // The gateway failures that the suite causes would be logged as errors.
  const server = await startTestServer({smsGateway, log: {level: 'fatal'}});
  return {
    sendRequest: createRequester({baseURL: server.url, proxy: false}),
    getCode: email => server.mailer.waitForCode(email),
    setTime: time => server.clock.setTime(time),
    setGatewayDown: isDown => (smsGateway.isFailing = isDown),
    close: server.close,
  };
}
