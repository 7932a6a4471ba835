import {useEffect, useState} from 'react';
import {updateMessage} from '../../../api/chatCache';
import {getErrorCode} from '../../../api/errors';
import {claimDisappearingMedia} from '../../../api/messages';
import {usePlatform} from '../../../services/context';
import type {TemporaryFile} from '../../../services/viewOnce';

export interface OpenedMedia {
  file: TemporaryFile;
  isVideo: boolean;
}

/** Claims the media on mount and deletes it on unmount, with screen capture blocked between. */
export const useDisappearingMedia = (
  conversationId: string,
  messageId: string,
) => {
  const {viewOnce} = usePlatform();
  const [result, setResult] = useState<{media?: OpenedMedia; error?: unknown}>(
    {},
  );

  useEffect(() => {
    const markExpired = () =>
      updateMessage(conversationId, messageId, {state: 'expired'});

    const openMedia = async (): Promise<OpenedMedia> => {
      await viewOnce.setScreenCaptureBlocked?.(true);
      const content = await claimDisappearingMedia(messageId);
      markExpired();
      return {
        file: await viewOnce.createTemporaryFile(content),
        isVideo: content.type.startsWith('video/'),
      };
    };

    const opening = openMedia().then(
      media => {
        setResult({media});
        return media;
      },
      error => {
        if (getErrorCode(error) === 'message_expired') {
          markExpired();
        }
        setResult({error});
      },
    );
    return () => {
      viewOnce.setScreenCaptureBlocked?.(false);
      opening.then(media => media?.file.deleteFile());
    };
  }, [conversationId, messageId, viewOnce]);

  return result;
};
