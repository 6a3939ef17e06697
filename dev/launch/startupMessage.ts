import { renderUnicodeCompact } from 'uqr';
import { SAMPLE_PASSWORD, SAMPLE_USERS, type Scenario } from '../sample/users';
import type { NetworkConfig } from './networkConfig';

const SCENARIO_LABELS: Record<Scenario, string> = {
  midRound: ', in the middle of a round',
  notClockedIn: ', has a plan and has not clocked in',
  atShop: ', at a shop',
  wallClock: '',
};

function formatLogins(): string {
  const rows = SAMPLE_USERS.map(
    ({ email, role, name, scenario }) =>
      `  ${email.padEnd(19)}${role.padEnd(9)}${name}${SCENARIO_LABELS[scenario]}`,
  );
  return [`Test logins, all with the password ${SAMPLE_PASSWORD}`, ...rows].join('\n');
}

function formatPhoneInstructions({ lanAddress, apiPort, expoPort }: NetworkConfig): string {
  const expoUrl = `exp://${lanAddress}:${expoPort}`;
  return [
    `On a phone on this network, scan this code for Expo Go, or open ${expoUrl}`,
    renderUnicodeCompact(expoUrl, { border: 2 }),
    `The phone uses the API at http://${lanAddress}:${apiPort}, which anyone on this network can reach.`,
  ].join('\n');
}

export function formatStartupMessage(network: NetworkConfig, hasSampleData: boolean): string {
  const paragraphs = [
    `Roundbook is ready. Open http://localhost:${network.expoPort}\n` +
      `Its API is at http://localhost:${network.apiPort}`,
    ...(network.lanAddress ? [formatPhoneInstructions(network)] : []),
    hasSampleData ? formatLogins() : 'This database has no test logins.',
    'Mailed codes are printed here. Ctrl-C stops everything.',
  ];
  return `\n${paragraphs.join('\n\n')}\n`;
}
