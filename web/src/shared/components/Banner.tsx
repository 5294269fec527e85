import type { ComponentChildren } from 'preact';
import { Icon } from './Icon';
import './Banner.css';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

interface BannerProps {
  tone: Tone;
  iconPath: string;
  /** A strip across the page instead of a rounded box. */
  isFullWidth?: boolean;
  children: ComponentChildren;
}

export function Banner({ tone, iconPath, isFullWidth, children }: BannerProps) {
  return (
    <div
      class={`banner tone-${tone} ${isFullWidth ? 'banner--full-width' : ''}`}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon path={iconPath} size={18} />
      <span>{children}</span>
    </div>
  );
}

interface PillProps {
  tone?: Tone;
  hasDot?: boolean;
  children: ComponentChildren;
}

export function Pill({ tone = 'neutral', hasDot, children }: PillProps) {
  return <span class={`pill tone-${tone} ${hasDot ? 'pill--dot' : ''}`}>{children}</span>;
}
