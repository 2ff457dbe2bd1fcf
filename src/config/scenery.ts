export interface SceneColors {
  /** Continues the sky above a scene. */
  top: string;
  mid: string;
  horizon: string;
  far: string;
  /** Continues the ground below a scene. */
  near: string;
}

// One row for each leg: top, mid, horizon, far, near.
const SCENE_COLORS = [
  ['#14568C', '#4FB3C8', '#FFEBB8', '#62B07E', '#0C3B3C'],
  ['#0F4A56', '#4C9E92', '#EAF0BC', '#3E8E7C', '#082B30'],
  ['#2A2178', '#8455C4', '#FFB995', '#7A5BC0', '#1B1550'],
  ['#4A1D66', '#C4527E', '#FFCB8A', '#B0527C', '#2E103E'],
  ['#173C7A', '#4F80BC', '#FFDFA0', '#C08A55', '#38202A'],
  ['#1F2A62', '#5A6BB0', '#FFD2BE', '#7F7CAE', '#1C1E3C'],
  ['#1B2F86', '#4F7CD8', '#FFD9C0', '#6A80C8', '#141C52'],
  ['#0A3A66', '#2699BE', '#CDF6F2', '#62C0D8', '#08304F'],
  ['#123FA0', '#3F8FEA', '#E0F2FF', '#B4D4F8', '#16357E'],
  ['#231C6E', '#7462D0', '#FFC4DC', '#A79EEC', '#211C66'],
  ['#060820', '#151C52', '#3E4A9A', '#343E88', '#080A24'],
  ['#1E1A66', '#B4519C', '#FFC060', '#D98AA6', '#261656'],
] as const;

export function sceneColors(legIndex: number): SceneColors {
  const [top, mid, horizon, far, near] =
    SCENE_COLORS[legIndex - 1] ?? SCENE_COLORS[0];
  return {top, mid, horizon, far, near};
}

/** The scene behind screens that belong to no climber. */
export const BRAND_SCENE = 3;
