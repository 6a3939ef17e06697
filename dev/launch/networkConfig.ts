import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { StartupError } from './startupError';

export interface NetworkConfig {
  /** The address that the API binds to. */
  host: string;
  apiPort: number;
  expoPort: number;
  /** This machine's address on the local network; null without --lan. */
  lanAddress: string | null;
}

const DEFAULT_API_PORT = 3000;
const DEFAULT_EXPO_PORT = 8081;

function hasLanOption(): boolean {
  try {
    return parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
  } catch {
    throw new StartupError('The only option is --lan, as in: npm run dev -- --lan');
  }
}

/** Prefers 192.168.0.0/16, because VPNs and containers mostly use the other private ranges. */
function findLanAddress(): string {
  if (process.env.REACT_NATIVE_PACKAGER_HOSTNAME) return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;

  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaceAddresses = []) => interfaceAddresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const lanAddress = addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
  if (!lanAddress)
    throw new StartupError('--lan needs a network, but this machine has only a loopback address.');
  return lanAddress;
}

async function readAvailablePort(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535)
    throw new StartupError(`${variableName} must be a number from 1 to 65535, not "${value}".`);

  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Port ${port} is not available (${code}), so set ${variableName} to a free port.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}

/** Reads --lan, PORT and EXPO_PORT. Throws StartupError if a port is invalid or in use. */
export async function readNetworkConfig(): Promise<NetworkConfig> {
  const lanAddress = hasLanOption() ? findLanAddress() : null;
  const host = lanAddress ? '0.0.0.0' : '127.0.0.1';
  const apiPort = await readAvailablePort('PORT', DEFAULT_API_PORT, host);
  const expoPort = await readAvailablePort('EXPO_PORT', DEFAULT_EXPO_PORT, host);
  if (apiPort === expoPort)
    throw new StartupError(`PORT and EXPO_PORT must differ, but both are ${apiPort}.`);
  return { host, apiPort, expoPort, lanAddress };
}
