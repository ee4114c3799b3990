import type { View } from 'react-native';

import type { SqlConnection } from './sql-connection';

export interface Databases {
  /** Opens the read-only `content.db`, which the first launch copies out of the app bundle. */
  openContentConnection(): Promise<SqlConnection>;
  /** Opens `user.db`, and creates an empty file if there is none. It applies no migration. */
  openUserConnection(): Promise<SqlConnection>;
}

export interface TextRecognizer {
  /** Resolves to the lines of text in reading order, or to the empty string if there are none. */
  recognize(imageUri: string): Promise<string>;
}

export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  imageUri: string;
  /** Width divided by height, after the EXIF orientation is applied. */
  aspectRatio: number;
}

/** The edges of a rectangle, as fractions (0..1) of the width and height of the upright image. */
export interface CropRegion {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type ImagePickResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Resolves to whether the user has refused access to `source`. It shows no prompt. */
  isPermissionDenied(source: ImageSource): Promise<boolean>;
  /** Requests the permission that `source` needs, and lets the user pick an image. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Writes `region` of the image to a temporary file, and resolves to the URI of that file. */
  cropImage(imageUri: string, region: CropRegion): Promise<string>;
}

export type ExportMimeType = 'application/pdf' | 'image/png' | 'application/zip';

export interface ExportFile {
  uri: string;
  fileName: string;
  mimeType: ExportMimeType;
}

export interface Files {
  /** Writes `bytes` to a temporary file named `fileName`, without replacing an earlier export. */
  writeExport(fileName: string, mimeType: ExportMimeType, bytes: Uint8Array): Promise<ExportFile>;
  /** Opens the system share sheet. A dismissal resolves like a completed share. */
  shareExport(file: ExportFile): Promise<void>;
  /** Deletes every exported file, captured page and cached photo. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface Printer {
  /** Opens the system print dialog. A cancellation resolves like a submitted job. */
  printPdf(file: ExportFile): Promise<void>;
}

export interface PageCapture {
  /** Resolves to a PNG of `view` with one pixel per physical pixel of its layout. */
  capturePng(view: View): Promise<Uint8Array>;
}

export type HapticEvent = 'success' | 'error';

export interface System {
  openSettings(): Promise<void>;
  /** Never throws: a device without haptics ignores the event. */
  playHaptic(event: HapticEvent): void;
  createUuid(): string;
}

export interface Clock {
  getNow(): Date;
}

/** Everything that differs between a phone, the preview and a test. An entry point supplies it. */
export interface Services {
  databases: Databases;
  textRecognizer: TextRecognizer;
  imagePicker: ImagePicker;
  files: Files;
  printer: Printer;
  pageCapture: PageCapture;
  system: System;
  clock: Clock;
}
