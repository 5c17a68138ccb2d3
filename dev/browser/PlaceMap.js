import { useId } from 'react';

import { colors } from '../../src/theme';

const TILE_SIZE = 640;
const TILES_PER_DEGREE = 70;
const VIEW_SIZE = 390;
const STREETS =
  'M0 60H640M0 215H400M240 300H640M0 470H640M0 560H300M70 0V640M165 60V470M400 0V300M480 215V640M570 0V470M300 470V640';
const AVENUES = 'M0 140H640M240 0V640M0 385C160 385 200 350 320 350S500 385 640 385';
const STREAM = 'M525 0C525 90 440 120 440 250S610 420 600 520S525 580 525 640';

/** One tile of an invented town, which repeats in every direction. */
function TownTile() {
  return (
    <g fill="none" strokeLinecap="round">
      <rect width={TILE_SIZE} height={TILE_SIZE} fill="#f3efe8" />
      <g fill="#e7e0d5">
        <rect x="84" y="74" width="66" height="50" rx="6" />
        <rect x="258" y="158" width="56" height="44" rx="6" />
        <rect x="326" y="158" width="60" height="44" rx="6" />
        <rect x="180" y="230" width="44" height="100" rx="6" />
        <rect x="258" y="390" width="90" height="66" rx="6" />
        <rect x="86" y="486" width="136" height="58" rx="6" />
      </g>
      <g fill="#cfe8c4">
        <rect x="256" y="228" width="130" height="60" rx="18" />
        <rect x="82" y="228" width="72" height="124" rx="18" />
        <rect x="314" y="484" width="152" height="130" rx="28" />
        <rect x="256" y="8" width="130" height="42" rx="16" />
      </g>
      <path d={STREAM} stroke="#b5dcf2" strokeWidth="22" />
      <path d={STREETS} stroke="#ffffff" strokeWidth="9" />
      <path d={AVENUES} stroke="#f0d9a0" strokeWidth="19" />
      <path d={AVENUES} stroke="#fff3cf" strokeWidth="15" />
    </g>
  );
}

/** Draws an invented street plan in place of react-native-maps. Taps give true coordinates. */
export function PlaceMap({ center, spanDegrees, hasPin, isInteractive = false, onPress }) {
  const patternId = useId();
  const pixelsPerDegree = VIEW_SIZE / spanDegrees;
  const toTileOffset = (degrees) => ((degrees * TILES_PER_DEGREE) % 1) * TILE_SIZE;
  const scale = pixelsPerDegree / TILES_PER_DEGREE / TILE_SIZE;
  const offset = `${-toTileOffset(center.lng)} ${toTileOffset(center.lat)}`;

  function handleClick({ currentTarget, clientX, clientY }) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPress?.({
      lat: center.lat - (clientY - top - height / 2) / pixelsPerDegree,
      lng: center.lng + (clientX - left - width / 2) / pixelsPerDegree,
    });
  }

  return (
    <svg
      data-testid={isInteractive ? 'interactive-map' : 'still-map'}
      width="100%"
      height="100%"
      style={{ position: 'absolute' }}
      onClick={handleClick}
    >
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`scale(${scale}) translate(${offset})`}
      >
        <TownTile />
      </pattern>
      <svg x="50%" y="50%" overflow="visible">
        <rect x="-1000" y="-1000" width="2000" height="2000" fill={`url(#${patternId})`} />
        {hasPin && (
          <g>
            <ellipse rx="11" ry="4" fill={colors.text} opacity="0.25" />
            <path
              d="M0 0C-8-13-18-21-18-32a18 18 0 0 1 36 0C18-21 8-13 0 0Z"
              fill={colors.primary}
            />
            <circle cy="-32" r="7" fill={colors.surface} />
          </g>
        )}
      </svg>
    </svg>
  );
}
