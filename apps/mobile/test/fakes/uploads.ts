// React Native's FormData and XMLHttpRequest, as far as an upload goes: a file is a `{ uri }` that
// is read when the request starts, and its file name is percent-encoded.
import { File } from './file-system';

const PhoneFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

/** Still Node's own for the tests' requests, which use `set`. */
export class FormData extends globalThis.FormData {
  onPhone = new PhoneFormData();
  append(name, value) {
    this.onPhone.append(name, value);
  }
}

async function multipart(form, boundary) {
  const chunks = [];
  for (const { headers, string, uri } of form.onPhone.getParts()) {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const content = uri ? await new File(uri).bytes() : string;
    chunks.push(`--${boundary}\r\n${lines.join('')}\r\n`, content, '\r\n');
  }
  return Buffer.concat([...chunks, `--${boundary}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

export class XMLHttpRequest {
  upload = {};
  headers = { 'content-type': 'multipart/form-data; boundary=boundary-of-the-fake' };
  aborter = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name] = value;
  }
  getResponseHeader(name) {
    return this.response.headers.get(name);
  }
  abort() {
    this.aborter.abort();
  }
  async send(form) {
    const { method, headers, aborter } = this;
    try {
      const body = await multipart(form, 'boundary-of-the-fake');
      this.response = await fetch(this.url, { method, headers, body, signal: aborter.signal });
      this.upload.onprogress?.({ loaded: body.length, total: body.length });
      this.status = this.response.status;
      this.responseText = await this.response.text();
      this.onload();
    } catch {
      this[aborter.signal.aborted ? 'onabort' : 'onerror']();
    }
    this.onloadend();
  }
}
