// The HTTP transport, over axios.
import axios from 'axios';
import { REQUEST_TIMEOUT_MS, type Transport } from './transport';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function createHttpTransport(baseURL: string): Transport {
  const client = axios.create({ baseURL, validateStatus: null });
  return {
    sendRequest: async ({ method, path, body, token, responseType }) => {
      const isDownload = responseType === 'bytes';
      const { status, data, headers } = await client.request<unknown>({
        method,
        url: path,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        responseType: isDownload ? 'arraybuffer' : 'json',
        // React Native enforces this natively, so it holds with the screen locked.
        timeout: isDownload ? DOWNLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      });
      return {
        status,
        body: isDownload ? new Uint8Array(data as ArrayBuffer) : data,
        serverTimeMs: Date.parse(String(headers.date)) || undefined,
      };
    },
  };
}
