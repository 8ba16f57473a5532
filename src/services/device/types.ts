import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Pin } from '../../domain/pins';
import type { Day } from '../../domain/time/days';

export type Destination = { readonly pin: Pin } | { readonly address: string };

export interface ExportFile {
  readonly name: string;
  readonly mimeType: 'text/csv' | 'image/png';
  readonly encoding: 'utf8' | 'base64';
  readonly content: string;
}

/** Shows the system's picker for as long as it is mounted. */
export interface DatePickerProps {
  readonly label: string;
  readonly value: Day;
  readonly earliest?: Day;
  readonly latest?: Day;
  readonly onPick: (day: Day) => void;
  readonly onDismiss: () => void;
}

export interface DeviceServices {
  nowMs(): number;
  newId(): string;
  readonly appVersion: string;
  locale(): { readonly languageCode: string | null; readonly regionCode: string | null };
  /** Reports the connection now and at each change. It is a hint: Sync now never asks it. */
  watchConnection(listener: (connected: boolean) => void): () => void;
  /** The haptic tick of a saved entry. */
  tick(): void;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: ExportFile): Promise<void>;
  /** Removes files that earlier launches exported, as they are not encrypted. */
  removeOldExports(): Promise<void>;
  /** Resolves to false when no maps app opened. */
  openMaps(destination: Destination): Promise<boolean>;
  /** Resolves to false when the phone has no dialler. */
  openDialler(phone: string): Promise<boolean>;
  currentPosition(): Promise<Pin | 'denied' | 'unavailable'>;
  readonly DatePicker: ComponentType<DatePickerProps>;
  /** A text input that a bottom sheet keeps above the keyboard. */
  readonly SheetTextInput: ComponentType<TextInputProps>;
}
