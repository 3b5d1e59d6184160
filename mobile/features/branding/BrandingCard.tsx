import type { Media } from '@workshop/core/api/media';
import { MAX_MEGABYTES, MAX_SECONDS, type BrandingKind } from '@workshop/core/media/limits';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button, confirm, messageOf, Notice, Row, SettingsCard, useIsWide } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { pickOriginal, type PickedFile } from '../../services/files/pickers';
import { uploadFile } from '../../services/files/upload';
import { radius } from '../../styles';
import { fromMedia } from '../attachments/attachment';
import { UploadProgress } from '../attachments/UploadProgress';
import { checkSize } from '../attachments/useAttachmentEdits';
import { useServerAddress } from '../attachments/useAttachments';
import { ClipStatus } from '../video/ClipStatus';
import { usePollWhileProcessing } from '../video/useJobVideo';

const clipLimits = (kind: 'intro' | 'outro') =>
  `MP4, MOV or WebM, up to ${MAX_SECONDS[kind]} seconds and ${MAX_MEGABYTES[kind]} MB.`;

const cards = {
  intro: {
    title: 'Intro',
    icon: 'play-skip-back-outline',
    sentence: `Plays before each new video. ${clipLimits('intro')}`,
  },
  outro: {
    title: 'Outro',
    icon: 'play-skip-forward-outline',
    sentence: `Plays after each new video. ${clipLimits('outro')}`,
  },
  logo: {
    title: 'Logo',
    icon: 'image-outline',
    sentence: `Heads the customer’s page. PNG or JPEG, up to ${MAX_MEGABYTES.logo} MB.`,
  },
} as const;

export function BrandingCard({ kind, media }: { kind: BrandingKind; media: Media | null }) {
  const { client, device } = useSession();
  const address = useServerAddress();
  const [problem, setProblem] = useState<string>();
  const onError = (error: unknown) => setProblem(messageOf(error));
  usePollWhileProcessing(media ? fromMedia(media) : { stage: 'none' });

  const wide = useIsWide();
  const send = useCommand(
    async (_, { id, file }: { id: string; file: PickedFile }) => {
      await checkSize(file, kind);
      await uploadFile(client, { id, kind, fileName: file.name }, file.uri);
    },
    { onError },
  );
  const erase = useCommand((call, id: string) => call('removeMedia', { params: { id } }), { onError });

  async function choose() {
    setProblem(undefined);
    const file = await pickOriginal(kind === 'logo' ? 'images' : 'videos').catch(onError);
    if (file) send.mutate({ id: device.newId(), file });
  }

  async function remove({ id }: Media) {
    if (await confirm({ title: `Remove the ${kind}?`, confirmLabel: 'Remove', danger: true }))
      erase.mutate(id);
  }

  return (
    <SettingsCard {...cards[kind]}>
      {send.isPending && <UploadProgress id={send.variables.id} />}
      {media && !send.isPending && kind !== 'logo' && <ClipStatus clip={fromMedia(media)} name={kind} />}
      {media && kind === 'logo' && (
        <Image
          source={{ uri: address(media.url) }}
          accessibilityLabel="The logo"
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      {problem && <Notice tone="urgent" message={problem} />}
      <Row>
        <Button
          compact
          grow={!wide}
          variant="plain"
          icon="cloud-upload-outline"
          label={`${media ? 'Replace' : 'Upload'} ${kind}`}
          busy={send.isPending}
          onPress={choose}
        />
        {media && (
          <Button
            compact
            variant="plain"
            tone="urgent"
            label="Remove"
            aria-label={`Remove ${kind}`}
            busy={erase.isPending}
            disabled={send.isPending}
            onPress={() => remove(media)}
          />
        )}
      </Row>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  logo: { height: 80, borderRadius: radius.control, backgroundColor: 'white' },
});
