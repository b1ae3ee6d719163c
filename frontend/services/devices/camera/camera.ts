import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FileContent } from '../../storage/file-content';
import type { NeedsPermission } from '../permission';

export interface CameraHandle {
  /** A small JPEG. Rejects when the camera is broken. */
  takePhoto(): Promise<FileContent>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  facing?: 'front' | 'back';
  /** Called again and again while a code is in view. */
  onQrCode?: (text: string) => void;
  onFailure?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera extends NeedsPermission {
  Preview: ComponentType<CameraPreviewProps>;
}
