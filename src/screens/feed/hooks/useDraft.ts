import {useState} from 'react';
import {useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {usePlatform} from '../../../services/context';
import type {RootState} from '../../../store';
import {
  deleteDraft,
  saveDraft,
  type Draft,
  type DraftAudience,
} from '../../../store/draftsSlice';
import {useAppSelector} from '../../../store/hooks';

const createDraft = (target: DraftAudience): Draft => ({
  clientId: createUuid(),
  text: '',
  attachments: [],
  target,
});

/** A draft that survives a restart. It owns its attachments' local files. */
export const useDraft = (key: string, defaultTarget: DraftAudience) => {
  const store = useStore<RootState>();
  const {files} = usePlatform().media;
  const [emptyDraft, setEmptyDraft] = useState(() =>
    createDraft(defaultTarget),
  );
  const draft = useAppSelector(state => state.drafts[key]) ?? emptyDraft;

  // Pickers and uploads finish after the render that started them.
  const getLatestDraft = () => store.getState().drafts[key] ?? emptyDraft;

  const updateDraft = (changes: Partial<Draft>) => {
    const edited = {...getLatestDraft(), ...changes, clientId: createUuid()};
    store.dispatch(saveDraft({key, draft: edited}));
  };

  const removeAttachment = (id: string) => {
    const {attachments} = getLatestDraft();
    updateDraft({attachments: attachments.filter(media => media.id !== id)});
    files.deleteFile(id);
  };

  const discardDraft = () => {
    getLatestDraft().attachments.forEach(media => files.deleteFile(media.id));
    store.dispatch(deleteDraft(key));
    setEmptyDraft(createDraft(defaultTarget));
  };

  return {draft, getLatestDraft, updateDraft, removeAttachment, discardDraft};
};
