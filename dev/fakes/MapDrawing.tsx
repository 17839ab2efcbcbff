import type { MouseEventHandler } from 'react';

const MAIN_ROADS = 'M-10 300 410 170M120-10l110 420M-10 395C120 340 300 380 410 300';

export function MapDrawing({ onClick }: { onClick: MouseEventHandler }) {
  return (
    <svg
      role="img"
      aria-label="Map"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice"
      onClick={onClick}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    >
      <rect width="400" height="400" fill="#ECEFF1" />
      <g stroke="#FFFFFF" strokeWidth="3" transform="rotate(-16 200 200)">
        {Array.from({ length: 16 }, (_, index) => (
          <path key={index} d={`M${index * 44 - 100}-100v600M-100 ${index * 34 - 70}h600`} />
        ))}
      </g>
      <g fill="#CDE8CF" transform="rotate(-16 200 200)">
        <rect x="254" y="238" width="84" height="64" rx="6" />
        <rect x="78" y="170" width="40" height="30" rx="6" />
      </g>
      <path
        d="M-20 150C80 160 120 70 220 90s140-10 210-70"
        fill="none"
        stroke="#B5DCF3"
        strokeWidth="38"
      />
      <path d={MAIN_ROADS} fill="none" stroke="#D5DADF" strokeWidth="10" />
      <path d={MAIN_ROADS} fill="none" stroke="#FFF8E1" strokeWidth="7" />
    </svg>
  );
}
