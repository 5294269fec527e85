import './Icon.css';

interface IconProps {
  /** An SVG path from `@mdi/js`, the icon set that the phone app uses. */
  path: string;
  size?: number | string;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ path, size = 22 }: IconProps) {
  return (
    <svg class="icon" width={size} height={size} viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
