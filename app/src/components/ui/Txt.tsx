import { Children } from 'react';
import { Text, type TextProps } from 'react-native';
import { fontNames } from '../../theme/tokens';
import { hasDevanagari } from '../../utils/script';

const variants = {
  couple: 'text-[2.375rem] leading-[3.25rem]',
  title: 'text-[1.875rem] leading-[2.625rem]',
  heading: 'text-[1.375rem] leading-[2rem]',
  wordmark: 'text-[1.25rem] leading-[1.75rem]',
  figure: 'text-[1.5rem] leading-[2rem] font-bold',
  section: 'text-[1.125rem] leading-[1.625rem] font-bold',
  strong: 'text-[1rem] leading-[1.5rem] font-bold',
  body: 'text-[1rem] leading-[1.5rem]',
  label: 'text-[0.875rem] leading-[1.25rem] font-bold',
  secondary: 'text-[0.875rem] leading-[1.25rem]',
  tag: 'text-[0.75rem] leading-[1.125rem] font-bold',
  caption: 'text-[0.75rem] leading-[1.125rem]',
};
type Variant = keyof typeof variants;

const tones = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-sindoor',
  success: 'text-successDeep',
  warning: 'text-warning',
  light: 'text-surface',
};
export type Tone = keyof typeof tones;

const serifs = [fontNames.serif, fontNames.serifHindi] as const;
const typefaces: Partial<Record<Variant, readonly [latin: string, devanagari: string]>> = {
  couple: [fontNames.couple, fontNames.coupleHindi],
  title: serifs,
  heading: serifs,
  wordmark: serifs,
};

const roomForVowelMarks = 'pt-[0.375rem]';

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
}

/** All text. Serif variants pick their typeface by the script of what they show. */
export function Txt({ variant = 'body', tone, className = '', style, ...text }: Props) {
  const faces = typefaces[variant];
  const isHindi =
    faces && Children.toArray(text.children).some((part) => typeof part === 'string' && hasDevanagari(part));
  const defaultTone = variant === 'secondary' || variant === 'caption' ? 'muted' : 'ink';
  return (
    <Text
      className={`${variants[variant]} ${tones[tone ?? defaultTone]} ${isHindi ? roomForVowelMarks : ''} ${className}`}
      style={faces ? [{ fontFamily: faces[isHindi ? 1 : 0] }, style] : style}
      maxFontSizeMultiplier={2}
      {...text}
    />
  );
}
