import { useEffect, useState, type ReactElement } from 'react';
import type { Device } from '../../src/services/platform';
import { resolveLocation, searchLocations, type NamedLocation } from './locations';
import {
  loadPositionSettings,
  savePositionSettings,
  type PositionSettings,
} from './positionSettings';

const PANEL_ID = 'simulated-position';
const OFFSET_OPTIONS = { 'At the shop': 0, '500 m off': 500 };
const SIGNAL_OPTIONS = {
  'Good fix': 'good',
  'Weak fix': 'weak',
  'Location denied': 'denied',
} as const;

/** A narrow button in the page's right margin that opens the simulated position's settings. */
export function PositionControl({ device }: { device: Device }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="stand-in-tab" aria-label="Simulated position" popoverTarget={PANEL_ID}>
        Position
      </button>
      <div
        id={PANEL_ID}
        popover="auto"
        role="dialog"
        aria-label="Where you stand"
        className="stand-in-panel"
        onToggle={({ newState }) => setIsOpen(newState === 'open')}
      >
        {isOpen && <PositionPanel device={device} />}
      </div>
    </>
  );
}

function PositionPanel({ device }: { device: Device }): ReactElement {
  const [settings, setSettings] = useState(loadPositionSettings);
  const [searchText, setSearchText] = useState('');
  const [searchResults, setSearchResults] = useState<NamedLocation[] | null>(null);
  const [currentLocation, setCurrentLocation] = useState<NamedLocation | null>(null);
  const { shopId, offsetM, signal } = settings;

  useEffect(() => {
    void searchLocations(device, searchText).then(setSearchResults);
  }, [device, searchText]);
  useEffect(() => {
    void resolveLocation(device, shopId).then(setCurrentLocation);
  }, [device, shopId]);

  function updateSettings(changes: Partial<PositionSettings>): void {
    const nextSettings = { ...settings, ...changes };
    savePositionSettings(nextSettings);
    setSettings(nextSettings);
  }

  return (
    <>
      <header>
        <div>
          <h2>Simulated position</h2>
          <small role="status">
            {currentLocation && `${offsetM ? `${offsetM} m from` : 'At'} ${currentLocation.name}`}
          </small>
        </div>
        <button
          aria-label="Close position panel"
          popoverTarget={PANEL_ID}
          popoverTargetAction="hide"
        >
          Close
        </button>
      </header>
      <ToggleGroup
        label="Distance"
        options={OFFSET_OPTIONS}
        value={offsetM}
        onChange={(value) => updateSettings({ offsetM: value })}
      />
      <ToggleGroup
        label="Signal"
        options={SIGNAL_OPTIONS}
        value={signal}
        onChange={(value) => updateSettings({ signal: value })}
      />
      <input
        type="search"
        aria-label="Find a shop to stand at"
        placeholder="Find a shop to stand at"
        value={searchText}
        onChange={({ target }) => setSearchText(target.value)}
      />
      <ul>
        <li>
          <button aria-pressed={shopId === null} onClick={() => updateSettings({ shopId: null })}>
            Follow my plan
            <small>The next stop, or the depot when there is none</small>
          </button>
        </li>
        {searchResults?.map((location) => (
          <li key={location.shopId}>
            <button
              aria-label={`Stand at ${location.name}`}
              aria-pressed={location.shopId === shopId}
              onClick={() => updateSettings({ shopId: location.shopId })}
            >
              {location.name}
              <small>
                {location.stopStatus && `Today, ${location.stopStatus} · `}
                {location.address}
              </small>
            </button>
          </li>
        ))}
      </ul>
      {searchResults?.length === 0 && (
        <small>{searchText ? 'No shop matches.' : 'Your team’s shops will be listed here.'}</small>
      )}
    </>
  );
}

interface ToggleGroupProps<T> {
  label: string;
  /** Maps each button's label to its value. */
  options: Record<string, T>;
  value: T;
  onChange(value: T): void;
}

function ToggleGroup<T>({ label, options, value, onChange }: ToggleGroupProps<T>): ReactElement {
  return (
    <div role="group" aria-label={label}>
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <button
          key={optionLabel}
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}
