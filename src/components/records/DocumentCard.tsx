import { useState } from 'react';
import { Linking } from 'react-native';
import { subjectPath } from '../../../domain/links';
import { formatBytes, MAX_PHONE_DOCUMENT_BYTES, mediaPath } from '../../../domain/media';
import { documentNameSchema, type TeamDocument } from '../../../domain/records';
import { useFailureBanner } from '../../hooks/useBanner';
import { useForm } from '../../hooks/useForm';
import { useCredentials, useFormat } from '../../hooks/useSession';
import { usePlatform } from '../../services/platform';
import { useDeleteDocumentMutation, useRenameDocumentMutation } from '../../store/subjectWorkApi';
import { usePalette } from '../../styles';
import { Button, Card, Column, Icon, IconButton, Inline, TextField, Txt } from '../common';
import { FormSheet } from '../FormSheet';
import { CardActions } from '../notes/CardActions';
import { DeleteButton } from '../notes/DeleteButton';

interface Props {
  document: TeamDocument;
}

function OpenButton({ document }: Props) {
  const { kind, files } = usePlatform();
  const credentials = useCredentials();
  const showFailure = useFailureBanner();
  const [busy, setBusy] = useState(false);

  if (kind === 'phone' && document.sizeBytes > MAX_PHONE_DOCUMENT_BYTES) {
    const url = credentials.serverUrl + subjectPath(document, 'documents');
    const openOnWeb = () => Linking.openURL(url).catch(showFailure);
    return <Button kind="secondary" icon="open-in-new" label="Open on web" onPress={openOnWeb} />;
  }

  async function download() {
    setBusy(true);
    const path = mediaPath(document.storageKey);
    await files.download(credentials, { ...document, path }).catch(showFailure);
    setBusy(false);
  }
  const label = kind === 'phone' ? 'Open' : 'Download';
  return (
    <Button
      kind="secondary"
      label={label}
      aria-label={`${label} ${document.fileName}`}
      busy={busy}
      onPress={download}
    />
  );
}

function RenameSheet({ document: { id, fileName }, onClose }: Props & { onClose(): void }) {
  const [rename] = useRenameDocumentMutation();
  const form = useForm({
    schema: documentNameSchema,
    initialValues: { fileName },
    async onSubmit(name) {
      await rename({ id, ...name }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet title="Rename document" form={form} onClose={onClose}>
      <TextField
        label="File name"
        hint="Keep its ending, by which phones know how to open it"
        autoFocus
        {...form.field('fileName')}
      />
    </FormSheet>
  );
}

function AdminButtons({ document }: Props) {
  const { id, fileName } = document;
  const [deleteDocument] = useDeleteDocumentMutation();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <IconButton
        label={`Rename ${fileName}`}
        icon="pencil-outline"
        onPress={() => setRenaming(true)}
      />
      <DeleteButton
        noun="document"
        name={fileName}
        warning={`${fileName} will be removed for the whole team.`}
        onConfirm={() => deleteDocument(id).unwrap()}
      />
      {renaming && <RenameSheet document={document} onClose={() => setRenaming(false)} />}
    </>
  );
}

export function DocumentCard({ document, editable }: Props & { editable: boolean }) {
  const format = useFormat();
  return (
    <Card>
      <Inline gap="md">
        <Icon name="file-document-outline" size={32} colour={usePalette().control} />
        <Column fill gap="none">
          <Txt selectable variant="row">
            {document.fileName}
          </Txt>
          <Txt variant="small" quiet>
            {`${formatBytes(document.sizeBytes)} · ${format.date(document.createdAt)}`}
          </Txt>
        </Column>
      </Inline>
      <CardActions lead={<OpenButton document={document} />}>
        {editable && <AdminButtons document={document} />}
      </CardActions>
    </Card>
  );
}
