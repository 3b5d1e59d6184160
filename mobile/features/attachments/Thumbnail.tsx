import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components';
import { radius, themedStyles, TOUCH_TARGET } from '../../styles';
import type { Attachment } from './attachment';
import { useAttachmentUri } from './useAttachments';

/** The icon stands in until the picture has loaded, and for a file that has none. */
export function Thumbnail({ attachment, icon }: { attachment: Attachment; icon: IconName }) {
  const styles = useStyles();
  const uri = useAttachmentUri(attachment, 'previewUrl');
  const [loaded, setLoaded] = useState(false);
  const { stage, kind, media } = attachment;
  return (
    <View aria-hidden style={styles.frame}>
      {!loaded && <Icon name={icon} size={24} tone="quiet" />}
      {uri && (media || kind === 'photo') && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onLoad={() => setLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(stage === 'waiting' || stage === 'rejected') && (
        <View style={[styles.mark, stage === 'rejected' && styles.rejected]}>
          <Icon name={stage === 'waiting' ? 'arrow-up' : 'alert'} size={12} tone="onFill" />
        </View>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles(({ colours }) => ({
  frame: {
    ...centred,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.raised,
    overflow: 'hidden',
  },
  mark: {
    ...centred,
    position: 'absolute',
    right: 2,
    bottom: 2,
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: colours.recommended,
  },
  rejected: { backgroundColor: colours.urgent },
}));
