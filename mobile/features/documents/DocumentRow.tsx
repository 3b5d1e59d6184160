import { useNavigation } from '@react-navigation/native';
import { formatSize, mayRemoveDocument } from '@workshop/core/media/limits';
import { briefDate } from '@workshop/core/report/words';
import { View } from 'react-native';
import { confirm, IconButton, Text, Touchable } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space, themedStyles } from '../../styles';
import type { Attachment } from '../attachments/attachment';
import { Thumbnail } from '../attachments/Thumbnail';
import { UploadProgress } from '../attachments/UploadProgress';
import { useAttachmentEdits } from '../attachments/useAttachmentEdits';

interface Props {
  jobId: string;
  document: Attachment;
  editable?: boolean;
}

export function DocumentRow({ jobId, document, editable }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { user, dealership } = useProfile();
  const edits = useAttachmentEdits(jobId);
  const { id, fileName, stage, problem, media } = document;

  async function remove() {
    const question = { title: `Remove “${fileName}”?`, message: 'It cannot be brought back.' };
    if (stage === 'rejected' || (await confirm({ ...question, confirmLabel: 'Remove', danger: true }))) {
      await edits.remove(document, `Remove the document ${fileName}`);
    }
  }

  const content = (
    <>
      <Thumbnail attachment={document} icon="document-text-outline" />
      <View style={styles.words}>
        <Text variant="strong">{fileName}</Text>
        {stage === 'waiting' && <UploadProgress id={id} />}
        {problem && (
          <Text role="alert" variant="small" tone="urgent">
            {problem}
          </Text>
        )}
        {media && (
          <Text variant="small" tone="quiet">
            {media.mime === 'application/pdf' ? 'PDF' : 'Image'} · {formatSize(media.sizeBytes)} ·{' '}
            {briefDate(media.at, dealership.timeZone)}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {media ? (
        <Touchable
          aria-label={`Open ${fileName}`}
          onPress={() => navigation.navigate('DocumentViewer', { mediaId: id })}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {(!media || (editable && mayRemoveDocument(user, media))) && (
        <IconButton icon="trash-outline" label={`Remove ${fileName}`} tone="quiet" onPress={remove} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colours.line },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
}));
