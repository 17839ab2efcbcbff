import { QueryClient } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { apiClient } from '../src/services/apiClient';
import { createStore } from '../src/store';
import { restoreSession, signIn, signOut } from '../src/store/sessionThunks';
import { enqueueOperations, uploadQueue } from '../src/store/uploadQueue/thunks';
import { createTestAdapters } from './adapters';
import { buildPatient } from './factories/accounts';
import { installFakeApi } from './fakeApi';

/** The store without a UI. Each of its two users has a fake API, and their id is their token. */
export class TestPhone {
  serverReadings = { maria: [], george: [] };
  apis = {};
  private interceptor;

  static async start() {
    const phone = new TestPhone();
    await phone.restart();
    await phone.signIn('maria');
    return phone;
  }

  private constructor() {
    for (const [id, readings] of Object.entries(this.serverReadings)) {
      this.apis[id] = installFakeApi({ readings });
      this.apis[id].setHandler('POST /auth/verify', () => ({
        token: id,
        user: buildPatient({ id }),
      }));
    }
    apiClient.defaults.adapter = (config) => {
      const id =
        config.headers.Authorization?.replace('Bearer ', '') ?? JSON.parse(config.data).email;
      const sendRequest = () => this.apis[id].handleRequest(config);
      const { interceptor } = this;
      this.interceptor = undefined;
      return interceptor ? interceptor(sendRequest) : sendRequest();
    };
  }

  get userId() {
    return this.store.getState().session.current?.user.id;
  }

  get queue() {
    return this.store.getState().uploadQueue;
  }

  restart() {
    const dependencies = { adapters: createTestAdapters(), queryClient: new QueryClient() };
    this.store = createStore(dependencies, 'https://api.example.com');
    return this.store.dispatch(restoreSession());
  }

  async signIn(userId) {
    await this.store.dispatch(signOut());
    await this.store.dispatch(signIn({ email: userId, code: '123456' }));
  }

  enqueue(type, ...readings) {
    const operations = readings.map((reading) => ({ type, reading }));
    return this.store.dispatch(enqueueOperations(this.userId, operations));
  }

  /** `interceptor` wraps the first request. Resolves to whether the upload completed. */
  async upload(interceptor?) {
    this.interceptor = interceptor;
    const [result] = await Promise.allSettled([this.store.dispatch(uploadQueue())]);
    this.interceptor = undefined;
    return result.status === 'fulfilled';
  }
}

export async function dropRequest() {
  throw new AxiosError('Network Error');
}

export async function dropResponse(sendRequest) {
  await Promise.allSettled([sendRequest()]);
  return dropRequest();
}

export function respondWithStatus(status) {
  return async () => {
    throw new AxiosError('Request failed', undefined, undefined, undefined, { status, data: {} });
  };
}

/** Runs `action` after the server has handled the request and before the response arrives. */
export function runBeforeResponse(action) {
  return (sendRequest) => sendRequest().finally(action);
}
