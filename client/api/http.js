import { Platform } from "react-native";
import { serverUrl } from "./serverUrl";

const TIMEOUT_MS = 10_000;
const SLOWEST_BYTES_PER_MS = 4;
const NETWORK_SIGN_IN_REQUIRED = 511;

// The system's cache would outlive "delete all data". A phone's fetch does not pass `cache` on, so it needs the header.
const UNCACHED = Platform.OS === "web" ? { cache: "no-store" } : { headers: { "Cache-Control": "no-store" } };

/** `code` is the server's error code, or "unreachable", "timeout", "stopped" or "badResponse". */
export class RequestError extends Error {
  constructor(code, status = null) {
    super(code);
    this.code = code;
    this.status = status;
  }
}

const inFlight = new Set();
let isStopped = false;

/** Stops the requests in flight, and refuses new ones until the task has ended. */
export const withRequestsStopped = async (task) => {
  isStopped = true;
  for (const stop of inFlight) stop("stopped");
  try {
    await task();
  } finally {
    isStopped = false;
  }
};

const exchange = async (url, init) => {
  if (isStopped) throw new RequestError("stopped");
  const controller = new AbortController();
  let cause = "unreachable";
  const stop = (why) => {
    cause = why;
    controller.abort();
  };
  let timer = setTimeout(stop, TIMEOUT_MS, "timeout");
  inFlight.add(stop);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    // The content file holds the sponsor's pictures, and must arrive on a throttled connection too.
    const downloadMs = (Number(response.headers.get("Content-Length")) || 0) / SLOWEST_BYTES_PER_MS;
    clearTimeout(timer);
    timer = setTimeout(stop, TIMEOUT_MS + downloadMs, "timeout");
    return { response, text: await response.text() };
  } catch {
    throw new RequestError(cause);
  } finally {
    clearTimeout(timer);
    inFlight.delete(stop);
  }
};

/** Resolves with { status, headers, data } for 2xx and 304, and rejects with a RequestError otherwise. */
export const request = async (method, path, { body, token, headers } = {}) => {
  const { response, text } = await exchange(serverUrl(path), {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...UNCACHED.headers,
      ...headers,
    },
    credentials: "omit",
    cache: UNCACHED.cache,
  });
  const { status } = response;
  if (status === 204 || status === 304) return { status, headers: response.headers, data: null };
  // A proxy answers for a server that is down with a page of its own.
  const fallback = status >= 500 && status !== NETWORK_SIGN_IN_REQUIRED ? "serverError" : "badResponse";
  let data;
  try {
    data = JSON.parse(text);
  } catch {
    throw new RequestError(fallback, status);
  }
  if (!response.ok) throw new RequestError(data?.error ?? fallback, status);
  return { status, headers: response.headers, data };
};
