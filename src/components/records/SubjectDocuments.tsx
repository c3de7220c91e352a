import { useState } from 'react';
import { FILE_TOO_LARGE, formatBytes, MAX_FILE_BYTES } from '../../../domain/media';
import type { NamedSubject, Subject } from '../../../domain/subjects';
import { useCredentials, useWorkspace } from '../../hooks/useSession';
import type { PickedFile } from '../../services/deviceFiles';
import { messageOf } from '../../services/failure';
import { usePlatform } from '../../services/platform';
import { uploadFile } from '../../services/upload';
import { useAddDocumentMutation, useDocumentsInfiniteQuery } from '../../store/subjectWorkApi';
import { Notice } from '../common';
import { PanelList } from '../notes/PanelList';
import { ProgressBar } from '../notes/ProgressBar';
import { DocumentCard } from './DocumentCard';

function useDocumentUpload(subject: Subject) {
  const credentials = useCredentials();
  const [addDocument] = useAddDocumentMutation();
  const [progress, setProgress] = useState<{ label: string; share: number }>();
  const [failure, setFailure] = useState<string>();

  async function send({ name, sizeBytes, content }: PickedFile) {
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new Error(`${FILE_TOO_LARGE}, and ${name} is ${formatBytes(sizeBytes)}.`);
    }
    const onProgress = (share: number) => setProgress({ label: `Uploading ${name}`, share });
    onProgress(0);
    const storageKey = await uploadFile(credentials, 'document', content, onProgress);
    await addDocument({ ...subject, storageKey }).unwrap();
  }

  async function upload(file: PickedFile | undefined) {
    setFailure(undefined);
    if (file) await send(file).catch(error => setFailure(messageOf(error)));
    setProgress(undefined);
  }
  return { upload, progress, failure };
}

export function SubjectDocuments({ subject }: { subject: NamedSubject }) {
  const { pickDocument } = usePlatform().files;
  const canUpload = useWorkspace().isAdmin && !!pickDocument;
  const query = useDocumentsInfiniteQuery(subject);
  const { upload, progress, failure } = useDocumentUpload(subject);
  const create = { label: 'Upload document', onPress: () => pickDocument?.().then(upload) };
  const text = canUpload
    ? `Share certificates, plans or port rules with your team, up to ${formatBytes(MAX_FILE_BYTES)} each.`
    : 'A team admin can upload documents on the web.';

  return (
    <PanelList
      query={query}
      what="The document list"
      create={canUpload && !progress ? create : undefined}
      header={progress ? <ProgressBar {...progress} /> : <Notice tone="error" text={failure} />}
      empty={{ icon: 'file-document-outline', title: 'No documents yet', text }}
      renderItem={document => <DocumentCard document={document} editable={canUpload} />}
    />
  );
}
