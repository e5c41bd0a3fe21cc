/** Police, fire brigade and ambulance throughout Europe. */
export const emergencyNumber = '112';

export interface Hotlines {
  assistance?: string | null;
  legal?: string | null;
}

/** From the range that the Bundesnetzagentur keeps free for films. */
export const demoHotlines = { assistance: '+49 221 4710 111', legal: '+49 221 4710 222' };
