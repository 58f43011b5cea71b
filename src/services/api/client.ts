import axios, {type AxiosRequestConfig} from 'axios';
import {isJsonObject} from 'data/json';
import type {Unsubscribe} from '../types';
import {ApiError} from './ApiError';
import type {ApiClient, Authorization, EventListener} from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

function createAuthConfig({token, signal}: Authorization): AxiosRequestConfig {
  return {headers: {Authorization: `Bearer ${token}`}, signal};
}

function openEventSocket(
  apiUrl: string,
  token: string,
  listener: EventListener,
): Unsubscribe {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/events`);
  socket.onopen = () =>
    socket.send(JSON.stringify({type: 'authenticate', token}));
  socket.onmessage = ({data}) => {
    const {type} = JSON.parse(data);
    if (type === 'ready') {
      listener.onReady();
    } else if (type === 'changed') {
      listener.onChanged();
    }
  };
  socket.onclose = () => listener.onClose();
  return () => {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}

export function createApiClient(apiUrl: string): ApiClient {
  const baseURL = apiUrl.replace(/\/+$/, '');
  const http = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function sendRequest<Body>(
    method: 'get' | 'post' | 'delete',
    url: string,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const {status, data} = await http
      .request<Body>({method, url, ...config})
      .catch(() => Promise.reject(new ApiError(null)));
    if (status >= 300) {
      throw new ApiError(status, isJsonObject(data) ? data : {});
    }
    // A truncated body or a captive portal's page stays a string.
    if (status !== 204 && !isJsonObject(data)) {
      throw new ApiError(null);
    }
    return data;
  }

  return {
    requestCode: data => sendRequest('post', '/auth/request-code', {data}),
    verifyCode: data => sendRequest('post', '/auth/verify', {data}),
    signOut: auth =>
      sendRequest('post', '/auth/sign-out', createAuthConfig(auth)),
    push: (auth, records) =>
      sendRequest('post', '/sync/push', {
        ...createAuthConfig(auth),
        data: {records},
      }),
    pull: (auth, cursor) =>
      sendRequest('get', '/sync/pull', {
        ...createAuthConfig(auth),
        params: {since: cursor},
      }),
    subscribeToEvents: (token, listener) =>
      openEventSocket(baseURL, token, listener),
    exportAccount: async auth =>
      JSON.stringify(
        await sendRequest('get', '/account/export', {
          ...createAuthConfig(auth),
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        }),
      ),
    importAccount: (auth, file) => {
      const data = new FormData();
      // React Native's FormData also accepts a file descriptor.
      data.append('file', file.formPart as Blob);
      const config = createAuthConfig(auth);
      return sendRequest('post', '/account/import', {
        ...config,
        data,
        // Without this, axios labels the body as URL-encoded on Android.
        headers: {...config.headers, 'Content-Type': 'multipart/form-data'},
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      });
    },
    deleteAccount: auth =>
      sendRequest('delete', '/account', createAuthConfig(auth)),
  };
}
