import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

/** Upper limit of the system font scale, up to which every screen keeps its layout. */
export const MAX_FONT_SCALE = 1.3;

const SIZE_CLASSES = {
  display: 'text-[28px] leading-[36px]',
  title: 'text-[22px] leading-[30px]',
  body: 'text-[17px] leading-[24px]',
  callout: 'text-[15px] leading-[21px]',
  caption: 'text-[13px] leading-[18px]',
  footnote: 'text-[11px] leading-[15px]',
} as const;

const TONE_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  success: 'text-success',
  background: 'text-background',
} as const;

export type TextTone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  tone?: TextTone;
  isBold?: boolean;
}

export function Text({
  size = 'callout',
  tone = 'text',
  isBold = false,
  className = '',
  ...props
}: TextProps): ReactElement {
  const weightClass = isBold ? 'font-semibold' : 'font-normal';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${TONE_CLASSES[tone]} ${weightClass} ${className}`}
      {...props}
    />
  );
}
