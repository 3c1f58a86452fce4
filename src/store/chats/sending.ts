import { v4 as createUuid } from 'uuid';

import type { LocalPhoto } from '../../adapters/photos';
import { toApiError } from '../../api/errors';
import type { ChatMessage, UploadedPhoto } from '../../api/generated';
import type { AppThunk } from '../store';
import { uploadPhoto } from '../uploads';
import { uploadProgressed } from './composer';
import {
  messageChanged,
  messageDequeued,
  messageQueued,
  messageRetried,
  type QueuedMessage,
  selectUnsentMessages,
  transientFailuresRetried,
} from './outbox';
import { addMessage } from './threadApi';

// An upload without progress for this long becomes a retry bubble.
const UPLOAD_STALL_TIMEOUT_MS = 30_000;

export function queueMessage(
  message: Pick<QueuedMessage, 'userId' | 'chatId' | 'text' | 'photo'>,
): AppThunk {
  return dispatch => {
    // Earlier messages go first, so that the new one does not overtake them.
    dispatch(transientFailuresRetried());
    const createdAt = new Date().toISOString();
    dispatch(messageQueued({ ...message, id: createUuid(), createdAt, retryCount: 0 }));
  };
}

export function retryMessage(id: string): AppThunk {
  return (dispatch, _getState, { socket }) => {
    socket.reconnectNow();
    dispatch(messageRetried(id));
  };
}

/** Removes the message from the outbox, if it is there, and deletes its local photo. */
export function dequeueMessage(id: string): AppThunk {
  return (dispatch, getState, { adapters }) => {
    const message = selectUnsentMessages(getState()).find(item => item.id === id);
    if (message) {
      dispatch(messageDequeued(id));
    }
    if (message?.photo) {
      void adapters.photos.deletePhoto(message.photo);
    }
  };
}

/** Handles a stored message. Its `message:new` confirms a send whose acknowledgement was lost. */
export function receiveMessage(message: ChatMessage): AppThunk {
  return dispatch => {
    dispatch(addMessage(message));
    dispatch(dequeueMessage(message.id));
  };
}

function uploadMessagePhoto(
  messageId: string,
  photo: LocalPhoto,
  signal: AbortSignal,
): AppThunk<Promise<UploadedPhoto>> {
  return async dispatch => {
    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    signal.addEventListener('abort', abortUpload);
    let stallTimer: ReturnType<typeof setTimeout> | undefined;

    function handleProgress(fraction: number): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
      dispatch(uploadProgressed({ messageId, fraction }));
    }

    handleProgress(0);
    try {
      const options = { signal: controller.signal, onProgress: handleProgress };
      const upload = await dispatch(uploadPhoto(photo, options));
      dispatch(messageChanged({ id: messageId, upload }));
      return upload;
    } finally {
      clearTimeout(stallTimer);
    }
  };
}

/** Uploads the photo, if any, and only then emits the message. A failure stays on the message. */
export function sendQueuedMessage(
  { id, chatId, text, photo, upload: earlierUpload }: QueuedMessage,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { socket }) => {
    try {
      const upload =
        earlierUpload ?? (photo && (await dispatch(uploadMessagePhoto(id, photo, signal))));
      if (signal.aborted) {
        return;
      }
      const photoFields = { photoUrl: upload?.url, width: upload?.width, height: upload?.height };
      const { message } = await socket.request('message:send', {
        id,
        chatId,
        text,
        ...photoFields,
      });
      dispatch(receiveMessage(message));
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      const failure = toApiError(error);
      if (failure.code !== 'photo_not_found') {
        dispatch(messageChanged({ id, failure }));
        return;
      }
      // The server deletes an unused upload after a day, so the local file is uploaded again.
      dispatch(messageChanged({ id, failure, upload: undefined }));
      if (earlierUpload) {
        dispatch(messageRetried(id));
      }
    }
  };
}
