export const GRADES = [1, 2, 3, 4, 5, 6] as const;
export const SEMESTERS = [1, 2] as const;

export interface VolumeKey {
  grade: number;
  semester: number;
}

/** A volume as the settings store it. */
export interface VolumeChoice extends VolumeKey {
  semester: (typeof SEMESTERS)[number];
}

/** Returns null after the last volume. */
export function getNextVolume({ grade, semester }: VolumeKey): VolumeChoice | null {
  if (semester === 1) return { grade, semester: 2 };
  return grade < GRADES.length ? { grade: grade + 1, semester: 1 } : null;
}
