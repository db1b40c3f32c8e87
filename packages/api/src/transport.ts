export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | ArrayBuffer | undefined;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  contentType: string;
  hasRequestId: boolean;
  body: string | Uint8Array;
}

export async function fetchText({ url, ...options }: HttpRequest): Promise<HttpResponse> {
  const response = await fetch(url, { ...options, credentials: 'include' });
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? '',
    hasRequestId: response.headers.has('x-request-id'),
    body: await response.text(),
  };
}

/** Uses axios, because fetch reports no upload progress. It loads on first use, to keep the first script small. */
export async function transferBytes(
  { body, ...options }: HttpRequest,
  onProgress: () => void,
): Promise<HttpResponse> {
  const { default: axios } = await import('axios');
  const response = await axios.request<ArrayBuffer>({
    ...options,
    // Without a value, axios would label a POST that has no body as a form.
    headers: { 'Content-Type': false, ...options.headers },
    data: body,
    responseType: 'arraybuffer',
    onUploadProgress: onProgress,
    onDownloadProgress: onProgress,
    validateStatus: null,
    withCredentials: true,
  });
  return {
    status: response.status,
    contentType: String(response.headers['content-type'] ?? ''),
    hasRequestId: response.headers['x-request-id'] !== undefined,
    body: new Uint8Array(response.data),
  };
}
