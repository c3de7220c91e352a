/** Where photos and documents are kept. */
export interface MediaStore {
  folder: string;
}

export const createDiskMedia = (folder: string): MediaStore => ({ folder });
