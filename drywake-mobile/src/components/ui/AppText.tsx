import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-strong text-3xl',
  title: 'font-strong text-2xl',
  figure: 'font-strong text-xl',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  caption: 'font-regular text-sm',
  tag: 'font-strong text-xs',
  small: 'font-regular text-xs',
};

const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  brand: 'text-brand',
  danger: 'text-danger',
  onBrand: 'text-onBrand',
  page: 'text-page',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: Props): ReactNode {
  return <Text className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...rest} />;
}
