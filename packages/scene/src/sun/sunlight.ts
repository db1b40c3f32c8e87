import { getPosition } from 'suncalc';

import { normalizeVector, RADIANS_PER_DEGREE, rotateAboutY, type Sunlight } from '../format';

/** Light from the front and one side, which shows both the slats and their shade. */
export const STUDIO_SUNLIGHT: Sunlight = { direction: normalizeVector([-0.52, 1, 0.42]), intensity: 1 };

/** Tel Aviv. Anywhere in Israel the sun stands within 3° of where it does there. */
const SITE = { latitude: 32.08, longitude: 34.78 };
/** The 21st includes both solstices. The year moves the sun by less than a degree. */
const STUDY_DATE = { year: 2026, day: 21 };
const FULL_SUN_ALTITUDE_DEG = 12;

export interface ShadeStudy {
  /** The compass bearing that the pergola's front faces: 0 is north, 90 east. */
  facingDeg: number;
  /** From 1 to 12. */
  month: number;
  /** Israel clock time; 14.5 is 14:30. */
  hour: number;
}

export function getSunlight({ facingDeg, month, hour }: ShadeStudy): Sunlight {
  // On the 21st, Israel keeps summer time from April to October.
  const utcOffsetHours = month >= 4 && month <= 10 ? 3 : 2;
  const time = Date.UTC(STUDY_DATE.year, month - 1, STUDY_DATE.day, 0, (hour - utcOffsetHours) * 60);
  const { azimuth, altitude } = getPosition(new Date(time), SITE.latitude, SITE.longitude);
  const altitudeRad = altitude * RADIANS_PER_DEGREE;
  return {
    // Bearings run clockwise from above, and rotation about Y counter-clockwise.
    direction: rotateAboutY(
      [0, Math.sin(altitudeRad), Math.cos(altitudeRad)],
      (facingDeg - azimuth) * RADIANS_PER_DEGREE,
    ),
    intensity: Math.min(1, Math.max(0, altitude / FULL_SUN_ALTITUDE_DEG)),
  };
}
