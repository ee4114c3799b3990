const FAULTS = [
  'contentOpen',
  'userOpen',
  'contentRead',
  'userRead',
  'userWrite',
  'fileWrite',
  'fileWritePending',
  'fileDelete',
  'share',
  'print',
  'capture',
  'permissionDenied',
  'cameraDenied',
  'imagePick',
  'imageCrop',
  'recognition',
  'recognitionEmpty',
  'recognitionPending',
  'openSettings',
] as const;

export type Fault = (typeof FAULTS)[number];

/**
 * Reads the comma-separated `faults` URL parameter into session storage, where it survives
 * navigation and where a test can change it while the app runs.
 */
export function loadFaultsFromUrl(): void {
  const faults = new URLSearchParams(location.search).get('faults');
  if (faults === null) return;
  const unknownFault = faults.split(',').find((name) => !FAULTS.some((fault) => fault === name));
  if (unknownFault) throw new Error(`faults has "${unknownFault}"; expected ${FAULTS.join(', ')}`);
  sessionStorage.setItem('faults', faults);
}

export function hasFault(fault: Fault): boolean {
  return sessionStorage.getItem('faults')?.split(',').includes(fault) ?? false;
}

export function throwIfFault(fault: Fault): void {
  if (hasFault(fault)) throw new Error(`Injected fault: ${fault}`);
}
