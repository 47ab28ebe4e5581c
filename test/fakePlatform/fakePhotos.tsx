import { randomUUID } from 'node:crypto';

import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { buildImage } from '../factories/photos';
import { createFakePermission } from './fakePermission';

/** The camera, the picker and the file system that they share. */
export function createFakePhotos() {
  const temporaryFiles = new Map();
  const storedFiles = new Map();
  const cameraPermission = createFakePermission();

  async function createTemporaryFile(color) {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    temporaryFiles.set(uri, await buildImage({ background: color }).jpeg().toBuffer());
    return uri;
  }

  const photoPicker = {
    /** The user picks one photo of each of these colors. */
    colors: ['teal'],
    pickPhotos: maxCount =>
      Promise.all(photoPicker.colors.slice(0, maxCount).map(createTemporaryFile)),
  };

  const photoFiles = {
    temporaryFiles,
    storedFiles,
    createTemporaryFile,
    importPhoto: async (uri, photoId) => void storedFiles.set(photoId, temporaryFiles.get(uri)),
    hasPhoto: async photoId => storedFiles.has(photoId),
    getPhotoUri: photoId => `file:///photos/${photoId}.jpg`,
    deletePhoto: async photoId => void storedFiles.delete(photoId),

    async createUploadBody(photoId) {
      const body = new FormData();
      body.append(
        'file',
        new Blob([storedFiles.get(photoId)], { type: 'image/jpeg' }),
        'photo.jpg',
      );
      return body;
    },
  };

  const camera = {
    permission: cameraPermission,
    requestPermission: cameraPermission.request,
    isPermissionBlocked: () => cameraPermission.status === 'blocked',
    CodeScannerView: props => <View testID="code-scanner" {...props} />,

    PhotoCameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePhoto: () => createTemporaryFile('gray') }));
      return <View testID="photo-camera" {...props} />;
    },
  };

  return { camera, photoFiles, photoPicker };
}
