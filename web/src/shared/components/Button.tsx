import type { ComponentChildren } from 'preact';
import { Icon } from './Icon';
import './Button.css';

interface ButtonAppearance {
  variant?: 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger';
  size?: 'regular' | 'small';
  /** Replaces the text as the accessible name. It must contain the text. */
  label?: string;
  iconPath?: string;
  children: ComponentChildren;
}

export interface ButtonProps extends ButtonAppearance {
  type?: 'button' | 'submit';
  disabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard focus. */
  isBusy?: boolean;
  onClick?: () => void;
}

export function Button(props: ButtonProps) {
  const { variant = 'primary', type = 'button', iconPath, isBusy = false } = props;
  return (
    <button
      class={`button button--${variant} button--${props.size ?? 'regular'}`}
      aria-label={props.label}
      type={type}
      disabled={props.disabled}
      aria-disabled={isBusy || undefined}
      onClick={(event) => (isBusy ? event.preventDefault() : props.onClick?.())}
    >
      {isBusy ? <Spinner /> : iconPath && <Icon path={iconPath} size={20} />}
      {props.children}
    </button>
  );
}

interface LinkButtonProps extends ButtonAppearance {
  href: string;
  opensNewTab?: boolean;
}

export function LinkButton(props: LinkButtonProps) {
  const { variant = 'primary', iconPath, opensNewTab } = props;
  return (
    <a
      class={`button button--${variant} button--${props.size ?? 'regular'}`}
      aria-label={props.label}
      href={props.href}
      target={opensNewTab ? '_blank' : undefined}
      rel={opensNewTab ? 'noopener noreferrer' : undefined}
    >
      {iconPath && <Icon path={iconPath} size={20} />}
      {props.children}
    </a>
  );
}

export interface IconButtonProps {
  label: string;
  iconPath: string;
  variant?: 'plain' | 'filled';
  type?: 'button' | 'submit';
  disabled?: boolean;
  /** Makes it a toggle button. */
  isPressed?: boolean;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  onClick?: () => void;
}

export function IconButton(props: IconButtonProps) {
  const { label, variant = 'plain', type = 'button' } = props;
  return (
    <button
      class={`icon-button icon-button--${variant}`}
      type={type}
      title={label}
      aria-label={label}
      aria-pressed={props.isPressed}
      disabled={props.disabled}
      onClick={() => props.onClick?.()}
    >
      {props.isBusy ? <Spinner /> : <Icon path={props.iconPath} />}
    </button>
  );
}

export function Spinner() {
  return <span class="spinner" aria-hidden="true" />;
}
