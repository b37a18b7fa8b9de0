import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

const SHADOW = { fill: '#0C1B24', opacity: 0.13 };
const PANEL_COLOR = '#10242F';
const HANDLE_COLOR = '#4C606C';
const FOOT_COLOR = '#6D808C';
const SEAM_COLOR = '#8497A3';
const VENT = { stroke: SEAM_COLOR, strokeWidth: 1.5, strokeLinecap: 'round' } as const;

/** Each drawing uses a 100 by 100 view box. */
interface DrawingProps {
  steelFill: string;
  lightColor: string;
}

export function HoodDrawing({ steelFill, lightColor }: DrawingProps): ReactElement {
  return (
    <>
      <Ellipse cx={50} cy={96} rx={30} ry={2.5} {...SHADOW} />
      <Rect x={29} y={86} width={4} height={10} rx={1} fill={FOOT_COLOR} />
      <Rect x={67} y={86} width={4} height={10} rx={1} fill={FOOT_COLOR} />
      <Rect x={26} y={56} width={48} height={32} rx={3} fill={steelFill} />
      <Rect x={9} y={52} width={82} height={4} rx={2} fill="#93A5B0" />
      <Rect x={24} y={6} width={52} height={46} rx={5} fill={steelFill} />
      <Rect x={38} y={12} width={24} height={12} rx={2.5} fill={PANEL_COLOR} />
      <Rect x={42} y={16.5} width={16} height={3} rx={1.5} fill={lightColor} />
      <Path
        d="M21 26v13a3 3 0 0 0 3 3h52a3 3 0 0 0 3-3V26"
        fill="none"
        stroke={HANDLE_COLOR}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M36 76h28M36 80h28" {...VENT} />
    </>
  );
}

export function UndercounterDrawing({ steelFill, lightColor }: DrawingProps): ReactElement {
  return (
    <>
      <Ellipse cx={50} cy={93} rx={34} ry={2.5} {...SHADOW} />
      <Rect x={24} y={86} width={7} height={7} rx={1} fill={FOOT_COLOR} />
      <Rect x={69} y={86} width={7} height={7} rx={1} fill={FOOT_COLOR} />
      <Rect x={19} y={12} width={62} height={76} rx={5} fill={steelFill} />
      <Path d="M19 17a5 5 0 0 1 5-5h52a5 5 0 0 1 5 5v10H19z" fill={PANEL_COLOR} />
      <Rect x={26} y={18} width={18} height={3} rx={1.5} fill={lightColor} />
      <Circle cx={72} cy={19.5} r={3} fill="none" stroke={lightColor} strokeWidth={1.5} />
      <Rect x={33} y={33} width={34} height={4} rx={2} fill={HANDLE_COLOR} />
      <Path d="M19 70h62" stroke={SEAM_COLOR} />
      <Path d="M34 77h32M34 81h32" {...VENT} />
    </>
  );
}

export function GlasswasherDrawing({ steelFill, lightColor }: DrawingProps): ReactElement {
  return (
    <>
      <Ellipse cx={50} cy={91} rx={28} ry={2.5} {...SHADOW} />
      <Rect x={29} y={85} width={6} height={6} rx={1} fill={FOOT_COLOR} />
      <Rect x={65} y={85} width={6} height={6} rx={1} fill={FOOT_COLOR} />
      <Rect x={25} y={18} width={50} height={69} rx={5} fill={steelFill} />
      <Path d="M25 23a5 5 0 0 1 5-5h40a5 5 0 0 1 5 5v9H25z" fill={PANEL_COLOR} />
      <Rect x={31} y={23.5} width={16} height={3} rx={1.5} fill={lightColor} />
      <Rect x={37} y={37} width={26} height={4} rx={2} fill={HANDLE_COLOR} />
      <Path
        d="M44 49h12l-1 8a5 5 0 0 1-10 0zM50 62v7M46 69h8"
        fill="none"
        stroke={FOOT_COLOR}
        strokeWidth={1.6}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d="M25 76h50" stroke={SEAM_COLOR} />
    </>
  );
}
