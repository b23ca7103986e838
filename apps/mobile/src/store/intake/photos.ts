import { createQueue, reservePhoto, sweepLooseFiles } from '@parchi/records';
import type { PhotoTarget } from '@parchi/rules';

import { keepShot, takeShot } from '../../device/camera/camera';
import { clearCameraCache, findUnclaimedShot } from '../../device/camera/cameraCache';
import { deleteFile } from '../../device/storage/files';
import { logError } from '../errorLog';
import type { Thunk } from '../store';

import { draftActions, type DraftKind } from './drafts';
import { flushDrafts } from './draftStorage';

/** Runs work on photo files one piece at a time, so that a sweep never takes a file that is about to be claimed. */
export const withFiles = createQueue();

/** Deletes the files that no job or draft uses. What it cannot delete now stays listed for the next time. */
export const tidyFiles =
  (): Thunk =>
  (dispatch, _getState, { database }) =>
    withFiles(async () => {
      await dispatch(flushDrafts());
      await sweepLooseFiles(database, deleteFile);
    }).catch(logError);

const keepPhotoFor =
  (kind: DraftKind, target: PhotoTarget, getShot: () => Promise<string | undefined>): Thunk =>
  async (dispatch, getState, { database }) => {
    const jobId = getState().drafts[kind]?.jobId;
    try {
      const shot = await getShot();
      if (!shot) return;
      await withFiles(async () => {
        const photo = await reservePhoto(database, target.slot);
        await keepShot(shot, photo.filePath);
        if (getState().drafts[kind]?.jobId !== jobId) return;
        dispatch(draftActions.photoAdded({ kind, photo, replacing: target.replacing }));
      });
    } finally {
      dispatch(draftActions.changed({ kind, changes: { atCamera: undefined } }));
      void dispatch(tidyFiles());
    }
  };

/** The draft is stored first, with the slot, since Android may kill the app behind the camera. */
export const takePhoto =
  (kind: DraftKind, target: PhotoTarget): Thunk =>
  (dispatch) => {
    dispatch(draftActions.changed({ kind, changes: { atCamera: target } }));
    async function prepare() {
      // Whatever is in the cache after a kill is then this picture.
      clearCameraCache();
      await dispatch(flushDrafts());
    }
    return dispatch(keepPhotoFor(kind, target, () => withFiles(prepare).then(takeShot)));
  };

export const recoverPhoto =
  (kind: DraftKind, target: PhotoTarget): Thunk =>
  (dispatch) =>
    dispatch(keepPhotoFor(kind, target, findUnclaimedShot)).finally(clearCameraCache);

export const removePhoto =
  (kind: DraftKind, photoId: string): Thunk =>
  (dispatch) => {
    dispatch(draftActions.photoRemoved({ kind, photoId }));
    return dispatch(tidyFiles());
  };
