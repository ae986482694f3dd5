import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ErrorReply } from '@wedding/contract/errors';
import type { List } from '@wedding/contract/schemas/common';
import { serverUrl } from '../config/serverUrl';
import { installId } from '../services/installId';
import { randomId } from '../services/randomId';
import { useConnection } from '../store/connection';
import { currentAccess, endSession } from '../store/session';
import { isPassingFailure, Refusal, Unreachable } from './failure';

/** Sends as whoever is on screen, unless a request brings its own `accessHeaders`. */
export const http = axios.create({ timeout: 15_000 });

export const accessHeaders = ({ token, weddingId }: { token: string; weddingId: string | null }) => ({
  Authorization: `Bearer ${token}`,
  ...(weddingId && { 'X-Wedding-Id': weddingId }),
});

http.interceptors.request.use(
  (config) => {
    const access = currentAccess();
    config.baseURL = serverUrl();
    config.headers.set('X-Device-Id', installId);
    if (access && !config.headers.has('Authorization')) config.headers.set(accessHeaders(access));
    return config;
  },
  null,
  // Whoever is on screen at the call must be the sender, not whoever is a moment later.
  { synchronous: true },
);

function setOffline(offline: boolean): void {
  if (useConnection.getState().offline !== offline) useConnection.setState({ offline });
}

function unreachable(): never {
  setOffline(true);
  throw new Unreachable();
}

const contentType = (response: AxiosResponse) => String(response.headers['content-type'] ?? '');

function acceptReply(response: AxiosResponse): AxiosResponse {
  const isOurs = response.config.responseType
    ? !contentType(response).includes('html')
    : response.status === 204 || typeof response.data === 'object';
  if (!isOurs) unreachable();
  setOffline(false);
  return response;
}

function errorReplyOf(response: AxiosResponse<unknown>): ErrorReply | undefined {
  if (!contentType(response).includes('json')) return undefined;
  const { data } = response;
  const reply = (data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data) as ErrorReply | null;
  return typeof reply?.code === 'string' ? reply : undefined;
}

function explainFailure(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const { response } = error;
  const reply = response && errorReplyOf(response);
  if (!reply) unreachable();
  setOffline(false);
  const token = String(response.config.headers.Authorization).replace('Bearer ', '');
  // A refused code says nothing about the session that typed it.
  const isAboutSession = response.config.url !== '/guest/session';
  if (isAboutSession && reply.code === 'invite_revoked') endSession(token, reply.code);
  if (isAboutSession && response.status === 401) endSession(token);
  throw new Refusal(response.status, reply);
}

http.interceptors.response.use(acceptReply, explainFailure);

export const read = async <Reply>(url: string, config?: AxiosRequestConfig): Promise<Reply> =>
  (await http.get<Reply>(url, config)).data;

/** Every page of a list. */
export async function readAll<Item>(url: string, config?: AxiosRequestConfig): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page: List<Item> = await read(url, { ...config, params: { ...(config?.params as object), cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const readBytes = (url: string, params?: object): Promise<ArrayBuffer> =>
  read(url, { params, responseType: 'arraybuffer', timeout: 60_000 });

export async function send<Reply = void>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  data?: object,
  config?: AxiosRequestConfig,
): Promise<Reply> {
  // A write with no body can leave a phone declared as a form, which the server refuses.
  const body = data ?? (method === 'DELETE' ? undefined : {});
  return (await http.request<Reply>({ ...config, method, url, data: body })).data;
}

const keysOfUnanswered = new Map<string, string>();

/** A POST that makes one row, however often it is sent again after a lost reply. */
export async function create<Reply>(url: string, data: object): Promise<Reply> {
  const attempt = JSON.stringify([currentAccess(), url, data]);
  const key = keysOfUnanswered.get(attempt) ?? randomId();
  keysOfUnanswered.set(attempt, key);
  try {
    const reply = await send<Reply>('POST', url, data, { headers: { 'Idempotency-Key': key } });
    keysOfUnanswered.delete(attempt);
    return reply;
  } catch (error) {
    if (!isPassingFailure(error)) keysOfUnanswered.delete(attempt);
    throw error;
  }
}
