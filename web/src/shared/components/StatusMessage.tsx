import type { ComponentChildren } from 'preact';
import { tCommon } from '../localization';
import type { Tone } from './Banner';
import { Icon } from './Icon';
import './StatusMessage.css';

interface StatusMessageProps {
  iconPath: string;
  title: string;
  description?: string;
  tone?: Tone;
  /** `h1` when the message is the whole page. */
  heading?: 'h1' | 'h2';
  /** Actions that lead on from this state. */
  children?: ComponentChildren;
}

/** An empty, waiting or error state. */
export function StatusMessage(props: StatusMessageProps) {
  const { tone = 'accent', heading: Heading = 'h2' } = props;
  return (
    <div class="status-message">
      <span class={`status-message__icon tone-${tone}`}>
        <Icon path={props.iconPath} size={30} />
      </span>
      <Heading dir="auto">{props.title}</Heading>
      {props.description && <p class="muted">{props.description}</p>}
      {props.children && <div class="status-message__actions">{props.children}</div>}
    </div>
  );
}

export function LoadingSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <div class="stack" role="status" aria-label={tCommon('loading')}>
      <div class="skeleton skeleton--line" />
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} class="skeleton" />
      ))}
    </div>
  );
}
