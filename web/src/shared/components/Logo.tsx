import './Logo.css';

export function Logo({ size = 28 }: { size?: number }) {
  return <img src="/logo.svg" width={size} height={size} alt="" />;
}

/** The logo with the product name, linking to the join page. */
export function Wordmark() {
  return (
    <a class="wordmark" href="/">
      <Logo size={40} />
      Cuelight
    </a>
  );
}
