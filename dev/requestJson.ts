export interface JsonRequestOptions {
  /** Sent as JSON, unless it is a `FormData`. */
  body?: object;
  accessToken?: string;
}

/** Resolves with the parsed response, and rejects unless the status is 2xx. */
export async function requestJson<Result>(
  method: string,
  url: string,
  { body, accessToken }: JsonRequestOptions = {},
): Promise<Result> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(body && !isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });

  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned status ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Result;
}
