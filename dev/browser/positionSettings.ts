export interface PositionSettings {
  /** Null selects the next planned stop automatically. */
  shopId: string | null;
  offsetM: number;
  signal: 'good' | 'weak' | 'denied';
}

const STORAGE_KEY = 'roundbook-dev.position';
const DEFAULT_SETTINGS: PositionSettings = { shopId: null, offsetM: 0, signal: 'good' };

export function loadPositionSettings(): PositionSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function savePositionSettings(settings: PositionSettings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
