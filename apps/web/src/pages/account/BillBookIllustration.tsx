import type {ReactElement} from 'react';

const LINE_WIDTHS = [104, 76, 120, 88];

/** A bill torn from its counterfoil. */
export function BillBookIllustration({
  className,
}: {
  className: string;
}): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 420 290" className={className}>
      <g transform="rotate(-4 70 150)">
        <rect
          x="14"
          y="44"
          width="108"
          height="216"
          rx="14"
          className="fill-white/20"
        />
        {[76, 104, 124].map((y, index) => (
          <rect
            key={y}
            x="34"
            y={y}
            width={64 - index * 12}
            height="9"
            rx="4.5"
            className="fill-white/55"
          />
        ))}
        <rect
          x="34"
          y="218"
          width="66"
          height="14"
          rx="7"
          className="fill-white"
        />
        <path
          d="M133 50v206"
          strokeWidth="5"
          strokeLinecap="round"
          strokeDasharray="0 14.5"
          className="stroke-white/70"
        />
      </g>
      <g transform="rotate(4 270 150)">
        <rect
          x="158"
          y="48"
          width="240"
          height="222"
          rx="14"
          className="fill-black/15"
        />
        <rect
          x="152"
          y="36"
          width="240"
          height="222"
          rx="14"
          className="fill-white"
        />
        <rect
          x="176"
          y="62"
          width="96"
          height="14"
          rx="7"
          className="fill-button"
        />
        {LINE_WIDTHS.map((width, index) => (
          <g
            key={width}
            transform={`translate(176 ${100 + index * 23})`}
            className="fill-button/20">
            <rect width={width} height="9" rx="4.5" />
            <rect x="156" width="36" height="9" rx="4.5" />
          </g>
        ))}
        <path
          d="M176 200h192"
          strokeWidth="2"
          strokeDasharray="6 5"
          className="stroke-button/30"
        />
        <rect
          x="176"
          y="219"
          width="48"
          height="12"
          rx="6"
          className="fill-button/40"
        />
        <rect
          x="296"
          y="216"
          width="72"
          height="18"
          rx="9"
          className="fill-button"
        />
        <circle
          cx="380"
          cy="44"
          r="26"
          strokeWidth="6"
          className="fill-success stroke-button"
        />
        <path
          d="m369 44 8 8 14-15"
          strokeWidth="5"
          strokeLinecap="round"
          strokeLinejoin="round"
          className="fill-none stroke-white"
        />
      </g>
    </svg>
  );
}
