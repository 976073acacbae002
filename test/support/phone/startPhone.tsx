import {createClient} from '@counterfoil/client/app';
import {claimCounter} from '@counterfoil/client/features/session';
import {api} from '@counterfoil/client/services';
import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {App} from '../../../apps/mobile/src/App';
import {signInClient} from '../client';
import {createEmail} from '../server/accounts';
import {startServerProcess} from '../server/startServerProcess';
import {createFakePlatform} from './createFakePlatform';
import {recordInvalidStrings} from './recordInvalidStrings';

const runningClients = new Set();

afterEach(async () => {
  for (const client of runningClients) {
    await client.stop();
    // Clears RTK Query's cache expiry timers, which would keep Jest from exiting.
    client.store.dispatch(api.util.resetApiState());
  }
  runningClients.clear();
});

/** Runs the real server on its own database for the tests of one file. The result is filled in before the first test. */
export function setUpServer(getOptions = async () => ({})) {
  const server = {} as Awaited<ReturnType<typeof startServerProcess>>;
  beforeAll(async () => {
    Object.assign(server, await startServerProcess(await getOptions()));
  });
  afterAll(() => server.close());
  return server;
}

/** One installation of the app. Testing Library's `screen` shows the phone that was opened last. */
class TestPhone {
  readonly platform;
  client;
  private renderResult;

  constructor(platform: ReturnType<typeof createFakePlatform>) {
    this.platform = platform;
    this.startProcess();
  }

  private startProcess() {
    this.client = createClient(this.platform);
    runningClients.add(this.client);
  }

  dispatch = action => this.client.store.dispatch(action);
  getState = () => this.client.store.getState();

  async open() {
    this.renderResult = render(
      <Profiler
        id="App"
        onRender={() => recordInvalidStrings(this.renderResult?.toJSON())}>
        <App client={this.client} platform={this.platform} />
      </Profiler>,
    );
    await screen.findAllByRole('button');
    return this;
  }

  /** Ends the process. Storage and the keychain remain. */
  async close() {
    this.renderResult.unmount();
    await this.client.stop();
    this.startProcess();
  }

  async restart() {
    await this.close();
    await this.open();
  }

  setOnline(isOnline: boolean) {
    return act(async () => this.platform.network.set(isOnline));
  }

  /** Shows a code to the open scanner, then takes it out of view. */
  async scan(value: string, symbology?: string) {
    await this.platform.camera.showCode(value, symbology);
    this.platform.camera.hideCode();
  }
}

/** Opens a new installation on the Sign in screen. */
export function startPhone(server, {language = undefined} = {}) {
  return new TestPhone(createFakePlatform(server.url, language)).open();
}

/** Opens a new installation on the Bill tab, signed in to shop (from createTestStore) and synced. */
export async function startSignedInPhone(
  server,
  shop,
  {role = 'owner', counter = shop.counter, language = undefined} = {},
) {
  const email = role === 'owner' ? shop.owner.email : createEmail(role);
  if (role !== 'owner') {
    await shop.owner.post('/members', {email, role});
  }
  const phone = new TestPhone(createFakePlatform(server.url, language));
  await phone.client.start();
  await signInClient(phone, server, email);
  await phone.dispatch(claimCounter(counter.id));
  return phone.open();
}
