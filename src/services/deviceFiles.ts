import type { Credentials } from './http';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Can be sent as a request's body, or as part of a form. */
  content: Blob;
}

export interface ServerFile {
  /** On our server, with any query. */
  path: string;
  fileName: string;
  mime: string;
}

export interface DeviceFiles {
  /** Only on the web. `accept` lists endings, as ".csv,.xlsx". Gives nothing when cancelled. */
  pick?(accept?: string): Promise<PickedFile | undefined>;
  /** A browser saves the file, and a phone opens it in the system's viewer. */
  download(credentials: Credentials, file: ServerFile): Promise<void>;
  /** Only on the web. Opens the print dialog for an HTML page on our server. */
  print?(credentials: Credentials, path: string): Promise<void>;
}
