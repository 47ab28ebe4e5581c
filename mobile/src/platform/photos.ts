import type { ImageStyle, StyleProp } from 'react-native';

export interface PhotoPicker {
  /** Resolves with at most `maxCount` temporary URIs, and with none when the user cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
}

/** Photos in permanent storage, addressed by id because the app's directory can move. */
export interface PhotoFiles {
  /** Stores an upright, resized JPEG copy of the image at `sourceUri`. */
  importPhoto: (sourceUri: string, photoId: string) => Promise<void>;
  hasPhoto: (photoId: string) => Promise<boolean>;
  /** Returns a URI for `AuthenticatedImage`. */
  getPhotoUri: (photoId: string) => string;
  /** Resolves with a multipart request body that holds the photo in the field `file`. */
  createUploadBody: (photoId: string) => Promise<FormData>;
  /** Resolves also when the photo does not exist. */
  deletePhoto: (photoId: string) => Promise<void>;
}

export interface AuthenticatedImageProps {
  uri: string;
  /** Sent as the bearer token. Absent for a URI from `PhotoFiles.getPhotoUri`. */
  accessToken?: string;
  /** Shows a cached copy without revalidating it, which the server otherwise requires. */
  isOffline?: boolean;
  resizeMode: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  /** Absent for a decorative image. */
  accessibilityLabel?: string;
  onError?: () => void;
}
