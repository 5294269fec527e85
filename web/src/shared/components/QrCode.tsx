import { useMemo } from 'preact/hooks';
import { encode } from 'uqr';
import './QrCode.css';

const QUIET_ZONE_MODULE_COUNT = 3;

/** Fills the width of its parent. Always dark on white, which every scanner reads. */
export function QrCode({ url, label }: { url: string; label: string }) {
  const { size, pathData } = useMemo(() => {
    const code = encode(url, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, pathData: squares.join('') };
  }, [url]);

  return (
    <svg class="qr-code" viewBox={`0 0 ${size} ${size}`} role="img" aria-label={label}>
      <path d={pathData} />
    </svg>
  );
}
