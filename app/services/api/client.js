import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import createSignal from '../../utils/createSignal';
import newId from '../../utils/newId';
import { errorFromAxios } from './errors';

const TIMEOUT_MS = 15_000;

const client = axios.create({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });
const tokenRefused = createSignal();
let token = null;
let chosenServer = null;

/** The server's address, without a trailing slash. The web app talks to the server that it came from. */
export const serverUrl = () =>
  Platform.OS === 'web'
    ? window.location.origin
    : (chosenServer ?? Constants.expoConfig?.extra?.serverUrl ?? '').replace(/\/+$/, '');

export function setServerUrl(url) {
  chosenServer = url;
}

export const authHeaders = () => (token ? { Authorization: `Bearer ${token}` } : {});

export function setToken(value) {
  token = value;
}

export function setAdapter(adapter) {
  client.defaults.adapter = adapter;
}

export const onTokenRefused = tokenRefused.listen;

client.interceptors.request.use(
  (config) => {
    config.headers.set(authHeaders(), false);
    if (config.method === 'post') config.headers.set('Idempotency-Key', newId(), false);
    return { ...config, baseURL: serverUrl() };
  },
  null,
  // The token is read as the call is made, so a call never goes out as whoever signs in next.
  { synchronous: true },
);

client.interceptors.response.use(null, (failure) => {
  const error = errorFromAxios(failure);
  const sentCurrentToken = token && failure.config?.headers?.Authorization === authHeaders().Authorization;
  if (error.status === 401 && error.code !== 'invalid_credentials' && sentCurrentToken) tokenRefused.emit();
  throw error;
});

export default client;
