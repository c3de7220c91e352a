import type { Credentials } from './http';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Can be sent as a request's body, or as part of a form. */
  content: Blob;
}

export interface PickedSpreadsheet extends Omit<PickedFile, 'content'> {
  readBytes(): Promise<ArrayBuffer>;
}

export interface ServerFile {
  /** On our server, with any query. */
  path: string;
  fileName: string;
  mime: string;
}

export interface DeviceFiles {
  /** Web only. Resolves to undefined when the user cancels. */
  pickDocument?(): Promise<PickedFile | undefined>;
  /** Resolves to undefined when the user cancels. */
  pickSpreadsheet(): Promise<PickedSpreadsheet | undefined>;
  /** A browser saves the file, and a phone opens it in the system's viewer. */
  download(credentials: Credentials, file: ServerFile): Promise<void>;
  /** Only on the web. Opens the print dialog for an HTML page on our server. */
  print?(credentials: Credentials, path: string): Promise<void>;
}
